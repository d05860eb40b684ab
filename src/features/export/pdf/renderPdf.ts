import { i18n } from '../../../i18n';
import { joinDetails } from '../../../shared/utils/text.utils';
import { drawPageFrame, type PageIdentity } from './pageFrame';
import { PdfCanvas, type PdfBlock } from './PdfCanvas';
import { TEXT_STYLES } from './pdfStyles';

/** One record of a PDF. It starts on a new page, so that each page has one fingerprint. */
export interface PdfPart extends PageIdentity {
  blocks: PdfBlock[];
}

interface RenderOptions {
  title: string;
  exportTime: string;
  /** Called between steps with the fraction that is drawn. */
  onProgress(fraction: number): Promise<void>;
  /** `volumeNumber` is null if the whole document fits in one file. */
  onVolume(base64: string, volumeNumber: number | null): Promise<void>;
}

/**
 * A file that holds this much photo data is finished, and the document continues in another.
 * jsPDF keeps several copies of a file in memory while it writes it.
 */
export const MAX_VOLUME_PHOTO_BYTES = 15_000_000;

/** One file of a document. `pageParts` has the part of each page. */
interface Volume {
  canvas: PdfCanvas;
  pageParts: PdfPart[];
  number: number;
}

function createVolume(number: number): Volume {
  return { canvas: new PdfCanvas(), pageParts: [], number };
}

function drawPageReferences({ canvas, pageParts }: Volume): void {
  for (const { target, pageNumber, topRight } of canvas.pageReferences) {
    const targetPageNumber = pageParts.findIndex(part => part === target) + 1;
    const text = targetPageNumber > 0 ? String(targetPageNumber) : i18n.t('pdf:laterVolume');
    canvas.pdf.setPage(pageNumber);
    canvas.drawText({ text, style: TEXT_STYLES.body }, topRight, 'right');
  }
}

/** `fraction` is the drawn fraction of the whole document. */
async function finishVolume(
  volume: Volume,
  isOnlyVolume: boolean,
  fraction: number,
  options: RenderOptions,
): Promise<void> {
  const { canvas, pageParts, number } = volume;
  const { title, exportTime, onProgress, onVolume } = options;
  drawPageReferences(volume);
  for (const [pageIndex, part] of pageParts.entries()) {
    const pageLabel = joinDetails([
      !isOnlyVolume && i18n.t('pdf:volume', { number }),
      i18n.t('pdf:footer.page', { pageNumber: pageIndex + 1, pageCount: pageParts.length }),
    ]);
    canvas.pdf.setPage(pageIndex + 1);
    drawPageFrame(canvas, { ...part, pageLabel, exportTime });
    await onProgress(fraction);
  }
  canvas.pdf.setDocumentProperties({ title, creator: i18n.t('appName') });
  const binaryContent = canvas.pdf.output();
  await onProgress(fraction);
  await onVolume(btoa(binaryContent), isOnlyVolume ? null : number);
}

/** Returns the height of the block at `index` plus the blocks that must start on the same page. */
function measureKeptBlocks(canvas: PdfCanvas, blocks: PdfBlock[], index: number): number {
  const block = blocks[index];
  if (!block) {
    return 0;
  }
  const keptHeight = block.isKeptWithNext ? measureKeptBlocks(canvas, blocks, index + 1) : 0;
  return block.measureHeight(canvas) + keptHeight;
}

/** Draws `parts` in order, and passes each finished file to `options.onVolume`. */
export async function renderPdf(parts: PdfPart[], options: RenderOptions): Promise<void> {
  const steps = parts.flatMap(part => part.blocks.map((block, index) => ({ part, block, index })));
  const lastPhotoStepIndex = steps.map(({ block }) => block.hasPhotos).lastIndexOf(true);
  let volume = createVolume(1);
  for (const [stepIndex, { part, block, index }] of steps.entries()) {
    const { canvas, pageParts } = volume;
    if (index === 0) {
      canvas.startPage();
    }
    canvas.reserveHeight(measureKeptBlocks(canvas, part.blocks, index));
    await block.drawContent(canvas);
    while (pageParts.length < canvas.getPageNumber()) {
      pageParts.push(part);
    }
    const fraction = stepIndex / steps.length;
    await options.onProgress(fraction);
    if (canvas.photoByteCount >= MAX_VOLUME_PHOTO_BYTES && stepIndex < lastPhotoStepIndex) {
      await finishVolume(volume, false, fraction, options);
      volume = createVolume(volume.number + 1);
    }
  }
  await finishVolume(volume, volume.number === 1, 1, options);
}

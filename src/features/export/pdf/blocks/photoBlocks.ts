import { i18n } from '../../../../i18n';
import { pdfColors } from '../../../../theme/pdfColors';
import { splitIntoChunks } from '../../chunks';
import type { Box, PdfBlock, PdfCanvas, StyledText } from '../PdfCanvas';
import { BLOCK_GAP, CONTENT_WIDTH, PAGE, TEXT_STYLES } from '../pdfStyles';

export interface PdfPhoto {
  id: string;
  /** Null if the file is not on this device. */
  readBase64: (() => Promise<string>) | null;
  caption: StyledText[];
}

const COLUMN_GAP = 14;
const SPACE_ABOVE = 8;
const CAPTION_GAP = 4;
const FRAME_ASPECT_RATIO = 4 / 3;
const MAX_FRAME_HEIGHT = 320;
const JPEG_BASE64_PREFIX = '/9j/';
/** 96 KB: enough to reach the dimensions behind an Exif segment of the maximum size. */
const JPEG_HEADER_BASE64_LENGTH = 131_072;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

function drawPlaceholder(canvas: PdfCanvas, frame: Box, text: string): void {
  const center = { x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 - 6 };
  canvas.drawText({ text, style: TEXT_STYLES.secondary }, center, 'center');
}

/** Embeds the file's bytes unchanged, scaled to fit `frame`. Throws if jsPDF cannot parse them. */
function embedJpeg(canvas: PdfCanvas, frame: Box, photoId: string, base64: string): void {
  // jsPDF would load empty data as a URL, and its PNG decoder does not run in Hermes.
  if (!base64.startsWith(JPEG_BASE64_PREFIX)) {
    throw new Error(`photo ${photoId} does not start with a JPEG signature`);
  }
  const image = canvas.pdf.getImageProperties(base64.slice(0, JPEG_HEADER_BASE64_LENGTH));
  const scale = Math.min(frame.width / image.width, frame.height / image.height);
  const [width, height] = [image.width * scale, image.height * scale];
  const x = frame.x + (frame.width - width) / 2;
  const y = frame.y + (frame.height - height) / 2;
  canvas.pdf.addImage(base64, 'JPEG', x, y, width, height, photoId);
  canvas.photoByteCount += base64.length * BYTES_PER_BASE64_CHARACTER;
}

async function drawPhoto(canvas: PdfCanvas, frame: Box, photo: PdfPhoto): Promise<void> {
  canvas.fillBox(frame, pdfColors.panel);
  canvas.strokeBox(frame, pdfColors.rule);
  if (!photo.readBase64) {
    drawPlaceholder(canvas, frame, i18n.t('pdf:photos.missing'));
    return;
  }
  const base64 = await photo.readBase64();
  try {
    embedJpeg(canvas, frame, photo.id, base64);
  } catch {
    drawPlaceholder(canvas, frame, i18n.t('pdf:photos.unreadable'));
  }
}

/** Rows of framed photos with captions. Each file is read only when its row is drawn. */
export function createPhotoGrid(photos: PdfPhoto[], columnCount: number): PdfBlock[] {
  const width = (CONTENT_WIDTH - (columnCount - 1) * COLUMN_GAP) / columnCount;
  const height = Math.min(width / FRAME_ASPECT_RATIO, MAX_FRAME_HEIGHT);
  const captionOffset = SPACE_ABOVE + height + CAPTION_GAP;
  return splitIntoChunks(photos, columnCount).map(row => {
    const measureHeight = (canvas: PdfCanvas): number =>
      captionOffset + Math.max(...row.map(photo => canvas.measureTextColumn(photo.caption, width)));
    return {
      hasPhotos: true,
      measureHeight,
      async drawContent(canvas) {
        const { y } = canvas;
        for (const [columnIndex, photo] of row.entries()) {
          const x = PAGE.left + columnIndex * (width + COLUMN_GAP);
          await drawPhoto(canvas, { x, y: y + SPACE_ABOVE, width, height }, photo);
          canvas.y = y + captionOffset;
          canvas.drawTextColumn(photo.caption, x, width);
        }
        canvas.y = y + measureHeight(canvas) + BLOCK_GAP / 2;
      },
    };
  });
}

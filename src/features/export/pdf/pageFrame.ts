import { BRAND_MARK_PATH } from '../../../assets/brandMark';
import { i18n } from '../../../i18n';
import { collapseWhitespace } from '../../../shared/utils/text.utils';
import { pdfColors } from '../../../theme/pdfColors';
import type { PdfCanvas, StyledText } from './PdfCanvas';
import { FONT_FAMILY, PAGE, TEXT_STYLES } from './pdfStyles';
import { addSvgPath } from './svgPath';

/** Identifies the record on a page, in its header and footer. */
export interface PageIdentity {
  recordLabel: string;
  unitName: string;
  digest: string | null;
  watermark?: string;
}

interface PageFrame extends PageIdentity {
  pageLabel: string;
  exportTime: string;
}

const HEADER_RULE_Y = 60;
const FOOTER_RULE_Y = 736;
const BRAND_MARK_SCALE = 0.32;
const MAX_LABEL_WIDTH = 390;
const WATERMARK = { fontSize: 130, angle: 45, opacity: 0.09 };

function truncateToLine(canvas: PdfCanvas, { text, style }: StyledText, width: number): StyledText {
  const lines = canvas.wrapText({ text: collapseWhitespace(text), style }, width);
  return { text: lines.length > 1 ? `${lines[0]}…` : lines.join(''), style };
}

function drawHeader(canvas: PdfCanvas, { recordLabel }: PageFrame): void {
  canvas.pdf.setFillColor(pdfColors.brand);
  addSvgPath(canvas, BRAND_MARK_PATH, { x: PAGE.left - 3.5, y: 33 }, BRAND_MARK_SCALE);
  canvas.pdf.fillEvenOdd();
  canvas.drawText(
    { text: i18n.t('appName'), style: { ...TEXT_STYLES.heading, textColor: pdfColors.brand } },
    { x: PAGE.left + 19, y: 37.5 },
  );
  const label = { text: recordLabel, style: TEXT_STYLES.secondary };
  canvas.drawText(
    truncateToLine(canvas, label, MAX_LABEL_WIDTH),
    { x: PAGE.right, y: 40 },
    'right',
  );
  canvas.drawRule(HEADER_RULE_Y, pdfColors.brand, 1);
}

function drawFooter(canvas: PdfCanvas, frame: PageFrame): void {
  const { caption, captionStrong } = TEXT_STYLES;
  const fingerprint = frame.digest
    ? i18n.t('lockedRecord.fingerprint', { fingerprint: frame.digest })
    : i18n.t('pdf:footer.noFingerprint');
  const unitName = { text: frame.unitName, style: captionStrong };
  const firstLineY = FOOTER_RULE_Y + 5;
  const secondLineY = firstLineY + 11;
  canvas.drawRule(FOOTER_RULE_Y, pdfColors.ruleStrong);
  canvas.drawText(truncateToLine(canvas, unitName, MAX_LABEL_WIDTH), {
    x: PAGE.left,
    y: firstLineY,
  });
  canvas.drawText(
    { text: frame.pageLabel, style: captionStrong },
    { x: PAGE.right, y: firstLineY },
    'right',
  );
  const style = { ...caption, fontSize: 7.5 };
  canvas.drawText({ text: fingerprint, style }, { x: PAGE.left, y: secondLineY });
  canvas.drawText(
    { text: i18n.t('pdf:footer.exported', { time: frame.exportTime }), style },
    { x: PAGE.right, y: secondLineY },
    'right',
  );
}

function drawWatermark({ pdf }: PdfCanvas, text: string): void {
  const { fontSize, angle, opacity } = WATERMARK;
  pdf.saveGraphicsState().setGState(pdf.GState({ opacity }));
  pdf.setFont(FONT_FAMILY, 'bold').setFontSize(fontSize).setTextColor(pdfColors.text);
  // jsPDF rotates about the start of the baseline, so the offsets center the text at 45°.
  const halfWidth = (pdf.getTextWidth(text) / 2) * Math.SQRT1_2;
  const halfHeight = (fontSize / 3) * Math.SQRT1_2;
  const x = PAGE.width / 2 - halfWidth + halfHeight;
  pdf.text(text, x, PAGE.height / 2 + halfWidth + halfHeight, { angle });
  pdf.restoreGraphicsState();
}

/** Draws the header, the footer and any watermark on the current page. */
export function drawPageFrame(canvas: PdfCanvas, frame: PageFrame): void {
  drawHeader(canvas, frame);
  drawFooter(canvas, frame);
  if (frame.watermark) {
    drawWatermark(canvas, frame.watermark);
  }
}

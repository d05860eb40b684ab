import createQrCode from 'qrcode-generator';
import { pdfColors } from '../../../../theme/pdfColors';
import type { PdfBlock, PdfCanvas, Point, StyledText } from '../PdfCanvas';
import { CONTENT_WIDTH, PAGE } from '../pdfStyles';

const QR_CODE_SIZE = 92;
/** Wider than the quiet zone of four modules that a scanner needs. */
const QR_CODE_MARGIN = 12;
const TEXT_WIDTH = CONTENT_WIDTH - QR_CODE_SIZE - QR_CODE_MARGIN;
const GROUP_GAP = 5;

function drawQrCode({ pdf }: PdfCanvas, url: string, { x, y }: Point): void {
  const qrCode = createQrCode(0, 'M');
  qrCode.addData(url);
  qrCode.make();
  const moduleCount = qrCode.getModuleCount();
  const size = QR_CODE_SIZE / moduleCount;
  pdf.setFillColor(pdfColors.qrCode);
  for (let row = 0; row < moduleCount; row++) {
    for (let column = 0; column < moduleCount; column++) {
      if (qrCode.isDark(row, column)) {
        // One path for all modules, because viewers draw seams between separate fills.
        pdf.rect(x + column * size, y + row * size, size, size, null);
      }
    }
  }
  pdf.fill();
  pdf.link(x, y, QR_CODE_SIZE, QR_CODE_SIZE, { url });
}

/** Groups of paragraphs beside a QR code that is also a link to `url`. */
export function createQrCodePanel(url: string, groups: StyledText[][]): PdfBlock {
  const measureHeight = (canvas: PdfCanvas): number =>
    Math.max(
      QR_CODE_MARGIN + QR_CODE_SIZE,
      canvas.measureTextColumn(groups.flat(), TEXT_WIDTH) + groups.length * GROUP_GAP,
    );
  return {
    measureHeight,
    drawContent(canvas) {
      const { y } = canvas;
      drawQrCode(canvas, url, { x: PAGE.right - QR_CODE_SIZE, y: y + QR_CODE_MARGIN });
      for (const paragraphs of groups) {
        canvas.y += GROUP_GAP;
        canvas.drawTextColumn(paragraphs, PAGE.left, TEXT_WIDTH);
      }
      canvas.y = y + measureHeight(canvas);
    },
  };
}

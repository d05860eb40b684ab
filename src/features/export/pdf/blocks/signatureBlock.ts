import { i18n } from '../../../../i18n';
import type { Signature } from '../../../../services/records';
import { formatDateTime } from '../../../../shared/utils/date.utils';
import { pdfColors } from '../../../../theme/pdfColors';
import { formatSignatureRole, SIGNATURE_BOX, type SignatureBlock } from '../../../plans';
import type { PdfBlock, PdfCanvas } from '../PdfCanvas';
import { BLOCK_GAP, PAGE, TEXT_STYLES } from '../pdfStyles';
import { addSvgPath } from '../svgPath';
import type { LabeledText } from './tableBlocks';

const t = i18n.getFixedT(null, 'pdf', 'signatures');

const PATH_SCALE = 0.3;
const SIGNATURE_LINE = { width: 230, top: 22 + SIGNATURE_BOX.height * PATH_SCALE };
const DETAILS = { top: 15, labelLeft: PAGE.left + 254, valueLeft: PAGE.left + 330, rowGap: 9.5 };
const VALUE_WIDTH = PAGE.right - DETAILS.valueLeft;
const SPACE_BELOW = 8;

function drawSignatureLine(canvas: PdfCanvas, signature: Signature | null): void {
  const { pdf } = canvas;
  const y = canvas.y + SIGNATURE_LINE.top;
  if (signature?.path) {
    const origin = { x: PAGE.left, y: y - SIGNATURE_BOX.height * PATH_SCALE };
    pdf.saveGraphicsState().setDrawColor(pdfColors.text).setLineWidth(1.2);
    pdf.setLineCap('round').setLineJoin('round');
    addSvgPath(canvas, signature.path, origin, PATH_SCALE);
    pdf.stroke().restoreGraphicsState();
  }
  const text = t(signature?.path ? 'drawn' : 'unsigned');
  canvas.drawLine({ x: PAGE.left, y }, { x: PAGE.left + SIGNATURE_LINE.width, y }, pdfColors.text);
  canvas.drawText({ text, style: TEXT_STYLES.caption }, { x: PAGE.left, y: y + 2 });
}

function drawDetail(canvas: PdfCanvas, { label, value }: LabeledText): void {
  const { labelLeft, valueLeft, rowGap } = DETAILS;
  canvas.y += rowGap - 1;
  canvas.drawText({ text: label, style: TEXT_STYLES.caption }, { x: labelLeft, y: canvas.y + 1.5 });
  canvas.drawTextColumn([{ text: value, style: TEXT_STYLES.body }], valueLeft, VALUE_WIDTH);
  canvas.y += 1;
  const { y } = canvas;
  canvas.drawLine({ x: valueLeft, y }, { x: PAGE.right, y }, pdfColors.ruleStrong);
}

/** The signature of one role. Without `signature`, its lines are blank for signing on paper. */
export function createSignatureBlock(
  { role, signature }: SignatureBlock,
  timeZone: string | null,
): PdfBlock {
  const details = [
    { label: t('name'), value: signature?.name ?? '' },
    { label: t('certificationNumber'), value: signature?.certificationNumber ?? '' },
    {
      label: t('date'),
      value: signature?.path ? formatDateTime(signature.signedAt, timeZone) : '',
    },
  ];
  const values = details.map(({ value }) => ({ text: value, style: TEXT_STYLES.body }));
  return {
    measureHeight: canvas =>
      DETAILS.top +
      details.length * DETAILS.rowGap +
      canvas.measureTextColumn(values, VALUE_WIDTH) +
      BLOCK_GAP,
    drawContent(canvas) {
      const roleLabel = { text: formatSignatureRole(role), style: TEXT_STYLES.strong };
      canvas.drawText(roleLabel, { x: PAGE.left, y: canvas.y + 7 });
      drawSignatureLine(canvas, signature);
      canvas.y += DETAILS.top;
      details.forEach(detail => drawDetail(canvas, detail));
      canvas.y += BLOCK_GAP + SPACE_BELOW;
    },
  };
}

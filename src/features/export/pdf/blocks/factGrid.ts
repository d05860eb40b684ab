import { pdfColors } from '../../../../theme/pdfColors';
import { splitIntoChunks } from '../../chunks';
import type { PdfBlock, PdfCanvas } from '../PdfCanvas';
import { CONTENT_WIDTH, PAGE, TEXT_STYLES } from '../pdfStyles';
import { createFieldTable, type LabeledText } from './tableBlocks';

const COLUMN_COUNT = 3;
const COLUMN_WIDTH = CONTENT_WIDTH / COLUMN_COUNT;
const PADDING = { x: 8, y: 5.5 };
const MAX_ROW_HEIGHT = 300;

function createFactRow(facts: LabeledText[]): PdfBlock {
  const cells = facts.map(({ label, value }, index) => ({
    x: PAGE.left + index * COLUMN_WIDTH,
    // The last fact fills the rest of the row.
    width: COLUMN_WIDTH * (index === facts.length - 1 ? COLUMN_COUNT - index : 1),
    paragraphs: [
      { text: label, style: TEXT_STYLES.caption },
      { text: value, style: TEXT_STYLES.strong },
    ],
  }));
  const measureHeight = (canvas: PdfCanvas): number =>
    2 * PADDING.y +
    Math.max(
      ...cells.map(cell => canvas.measureTextColumn(cell.paragraphs, cell.width - 2 * PADDING.x)),
    );
  return {
    measureHeight,
    drawContent(canvas) {
      const { y } = canvas;
      const height = measureHeight(canvas);
      canvas.fillBox({ x: PAGE.left, y, width: CONTENT_WIDTH, height }, pdfColors.panel);
      for (const { x, width, paragraphs } of cells) {
        canvas.strokeBox({ x, y, width, height }, pdfColors.rule);
        canvas.y = y + PADDING.y;
        canvas.drawTextColumn(paragraphs, x + PADDING.x, width - 2 * PADDING.x);
      }
      canvas.y = y + height;
    },
  };
}

/** A frame cannot continue on the next page, so a row that is too tall becomes a full-width table. */
function createFittedFactRow(facts: LabeledText[]): PdfBlock {
  const row = createFactRow(facts);
  const [table = row] = createFieldTable(facts);
  const selectBlock = (canvas: PdfCanvas): PdfBlock =>
    row.measureHeight(canvas) > MAX_ROW_HEIGHT ? table : row;
  return {
    measureHeight: canvas => selectBlock(canvas).measureHeight(canvas),
    drawContent: canvas => selectBlock(canvas).drawContent(canvas),
  };
}

/** The key facts of a record, in framed cells below its title. */
export function createFactGrid(facts: LabeledText[]): PdfBlock[] {
  return splitIntoChunks(facts, COLUMN_COUNT).map(createFittedFactRow);
}

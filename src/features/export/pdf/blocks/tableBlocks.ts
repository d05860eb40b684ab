import { autoTable, type CellDef, type CellHookData } from 'jspdf-autotable';
import { sumNumbers } from '../../../../shared/utils/number.utils';
import { pdfColors } from '../../../../theme/pdfColors';
import { splitIntoChunks } from '../../chunks';
import type { PdfBlock, PdfCanvas } from '../PdfCanvas';
import {
  CONTENT_WIDTH,
  FONT_FAMILY,
  getLineHeight,
  PAGE,
  RULE_WIDTH,
  TEXT_STYLES,
  type PdfTextStyle,
} from '../pdfStyles';

export interface TableColumn {
  /** A table whose columns have no header has no header row. */
  header?: string;
  /** Columns without a width share the remaining width equally. */
  width?: number;
  align?: 'right';
}

export interface StyledCell {
  text: string;
  style?: PdfTextStyle;
  fillColor?: string;
  isStruckThrough?: boolean;
  /** A part of the document. Its first page number is printed in this cell. */
  pageTarget?: object;
}

export type TableCell = string | StyledCell;

/** A function defers formatting until the row is drawn, so that a long table takes many short steps. */
type TableRow = TableCell[] | (() => TableCell[]);

export interface LabeledText {
  label: string;
  value: string;
}

interface WrappedCell extends CellDef {
  source: StyledCell;
}

interface WrappedRow {
  cells: WrappedCell[];
  height: number;
}

export const FIELD_LABEL_WIDTH = 160;
const COMPACT_FONT_SIZE = 8.5;
const CELL_PADDING = { top: 5, bottom: 2, left: 5, right: 5 };
const TABLE_MARGIN = {
  top: PAGE.top,
  bottom: PAGE.height - PAGE.bottom,
  left: PAGE.left,
  right: PAGE.width - PAGE.right,
};
/** Bounds the time for which drawing blocks the JavaScript thread. */
const ROWS_PER_BLOCK = 25;
/** A taller row may continue on the next page. Moving it there whole would leave a large gap. */
const MAX_UNBROKEN_HEIGHT = 160;
/** A table of at most this many rows stays on one page, within `MAX_UNBROKEN_HEIGHT`. */
const SHORT_TABLE_ROW_COUNT = 7;

function getColumnWidths(columns: TableColumn[]): number[] {
  const fixedWidths = columns.flatMap(({ width }) => width ?? []);
  const sharedWidth =
    (CONTENT_WIDTH - sumNumbers(fixedWidths)) / (columns.length - fixedWidths.length);
  return columns.map(({ width }) => width ?? sharedWidth);
}

function toStyledCell(cell: TableCell = ''): StyledCell {
  return typeof cell === 'string' ? { text: cell } : cell;
}

function getRowCells(row: TableRow): TableCell[] {
  return typeof row === 'function' ? row() : row;
}

/** Wraps the text here, not in autotable, because a heading must know the height of the first row. */
function wrapRow(canvas: PdfCanvas, columns: TableColumn[], row: TableRow): WrappedRow {
  const rowCells = getRowCells(row);
  let textHeight = 0;
  const cells = getColumnWidths(columns).map((cellWidth, columnIndex): WrappedCell => {
    const source = toStyledCell(rowCells[columnIndex]);
    const { text, style = TEXT_STYLES.body, fillColor } = source;
    const textWidth = cellWidth - CELL_PADDING.left - CELL_PADDING.right;
    const lines = canvas.wrapText({ text, style }, textWidth);
    textHeight = Math.max(textHeight, lines.length * getLineHeight(style));
    const halign = columns[columnIndex]?.align ?? 'left';
    return {
      source,
      // `overflow` supplies the lines. With text in `content`, autotable would measure it twice more.
      content: '',
      styles: { ...style, cellWidth, halign, fillColor: fillColor ?? false, overflow: () => lines },
    };
  });
  return { cells, height: textHeight + CELL_PADDING.top + CELL_PADDING.bottom };
}

function wrapHeaderRows(canvas: PdfCanvas, columns: TableColumn[]): WrappedRow[] {
  const headerRow = columns.map(({ header = '' }) => ({
    text: header,
    style: TEXT_STYLES.captionStrong,
    fillColor: pdfColors.panel,
  }));
  return columns.some(({ header }) => header) ? [wrapRow(canvas, columns, headerRow)] : [];
}

function sumHeights(rows: WrappedRow[]): number {
  return sumNumbers(rows.map(row => row.height));
}

function strikeThroughCell(canvas: PdfCanvas, { cell }: CellHookData, style: PdfTextStyle): void {
  const { x, y: textTop } = cell.getTextPos();
  cell.text.forEach((text, lineIndex) => {
    const y = textTop + lineIndex * getLineHeight(style) + style.fontSize * 0.57;
    canvas.drawLine(
      { x, y },
      { x: x + canvas.measureTextWidth({ text, style }), y },
      pdfColors.text,
    );
  });
}

function decorateCell(canvas: PdfCanvas, data: CellHookData): void {
  const { cell, column, table } = data;
  const { source } = cell.raw as WrappedCell;
  if (source.isStruckThrough) {
    strikeThroughCell(canvas, data, source.style ?? TEXT_STYLES.body);
  }
  if (source.pageTarget) {
    const { x, y } = cell.getTextPos();
    const pageNumber = canvas.getPageNumber();
    canvas.pageReferences.push({
      target: source.pageTarget,
      pageNumber,
      topRight: { x, y: y - 1.4 },
    });
  }
  if (column.index === table.columns.length - 1) {
    // Inside the row, where the fill of the next row cannot cover it.
    canvas.drawRule(cell.y + cell.height - RULE_WIDTH / 2);
  }
}

function drawRows(
  canvas: PdfCanvas,
  columns: TableColumn[],
  rows: TableRow[],
  startsWithHeader: boolean,
): void {
  const body = rows.map(row => wrapRow(canvas, columns, row));
  autoTable(canvas.pdf, {
    theme: 'plain',
    startY: canvas.y,
    margin: TABLE_MARGIN,
    tableWidth: 'wrap',
    styles: { font: FONT_FAMILY, cellPadding: CELL_PADDING },
    head: wrapHeaderRows(canvas, columns).map(({ cells }) => cells),
    body: body.map(({ cells }) => cells),
    showHead: startsWithHeader ? 'everyPage' : 'never',
    rowPageBreak: body.some(({ height }) => height > MAX_UNBROKEN_HEIGHT) ? 'auto' : 'avoid',
    didDrawCell: data => decorateCell(canvas, data),
    didDrawPage({ settings, cursor }) {
      // Rows that continue a table start without the header, but need it on each following page.
      settings.showHead = 'everyPage';
      canvas.y = cursor?.y ?? canvas.y;
    },
  });
}

/** A ruled table that repeats its header on each page. */
export function createTable(columns: TableColumn[], rows: TableRow[]): PdfBlock[] {
  return splitIntoChunks(rows, ROWS_PER_BLOCK).map((chunk, chunkIndex) => ({
    measureHeight(canvas) {
      const leadingRows = rows.length <= SHORT_TABLE_ROW_COUNT ? chunk : chunk.slice(0, 1);
      const leadingHeight = sumHeights(leadingRows.map(row => wrapRow(canvas, columns, row)));
      const headerHeight = sumHeights(wrapHeaderRows(canvas, columns));
      return Math.ceil(headerHeight + Math.min(leadingHeight, MAX_UNBROKEN_HEIGHT));
    },
    drawContent(canvas) {
      drawRows(canvas, columns, chunk, chunkIndex === 0 || canvas.y === PAGE.top);
    },
  }));
}

/** Labels on the left and their values on the right. */
export function createFieldTable(
  fields: LabeledText[],
  labelWidth = FIELD_LABEL_WIDTH,
): PdfBlock[] {
  return createTable(
    [{ width: labelWidth }, {}],
    fields.map(({ label, value }) => [{ text: label, style: TEXT_STYLES.secondary }, value]),
  );
}

/** A table in smaller type, for many columns or rows. */
export function createCompactTable(columns: TableColumn[], rows: TableRow[]): PdfBlock[] {
  const reduceFontSize = ({ style = TEXT_STYLES.body, ...cell }: StyledCell): StyledCell => ({
    ...cell,
    style: { ...style, fontSize: COMPACT_FONT_SIZE },
  });
  return createTable(
    columns,
    rows.map(row => () => getRowCells(row).map(toStyledCell).map(reduceFontSize)),
  );
}

export function createTotalRow(texts: string[]): TableCell[] {
  return texts.map(text => ({ text, style: TEXT_STYLES.strong, fillColor: pdfColors.panel }));
}

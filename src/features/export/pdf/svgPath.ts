import type { PdfCanvas, Point } from './PdfCanvas';

const SEGMENT = /([MLCZ])([^MLCZ]*)/g;
const NUMBER = /-?\d*\.?\d+/g;
const COORDINATE_COUNTS: Record<string, number> = { M: 2, L: 2, C: 6, Z: 0 };
const PDF_OPERATORS: Record<string, string> = { M: 'm', L: 'l', C: 'c', Z: 'h' };

/**
 * Adds SVG path data with absolute M, L, C and Z commands to the current path, which the caller
 * then strokes or fills. Skips a segment that has the wrong number of coordinates.
 */
export function addSvgPath(
  canvas: PdfCanvas,
  pathData: string,
  origin: Point,
  scale: number,
): void {
  const segments = Array.from(pathData.matchAll(SEGMENT)).flatMap(([, command = '', operands]) => {
    const coordinates = (operands?.match(NUMBER) ?? []).map(
      (operand, index) => Number(operand) * scale + (index % 2 === 0 ? origin.x : origin.y),
    );
    return coordinates.length === COORDINATE_COUNTS[command]
      ? [{ op: PDF_OPERATORS[command], c: coordinates }]
      : [];
  });
  canvas.pdf.path(segments);
}

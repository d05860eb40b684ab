import simplify from 'simplify-js';
import { MAX_TEXT_LENGTH } from '../../../config/limits';

export interface Point {
  x: number;
  y: number;
}

/** The points from one touch down to its release. */
export type Stroke = Point[];

/** The coordinate space of `Signature.path`. */
export const SIGNATURE_BOX = { width: 600, height: 200 } as const;

const BOX_PADDING = 8;
const MAX_SCALE = 2;
const MIN_TOLERANCE = 0.5;
/** A fully simplified stroke has two points, so a path of this many strokes always fits. */
const MAX_STROKE_COUNT = Math.floor(MAX_TEXT_LENGTH / 'M600 200L600 200'.length);

/** Formats as SVG path data. A stroke of one point is a zero-length line, which draws a dot. */
export function formatStrokes(strokes: Stroke[]): string {
  return strokes
    .map(stroke => (stroke.length === 1 ? [...stroke, ...stroke] : stroke))
    .map(stroke => `M${stroke.map(({ x, y }) => `${x} ${y}`).join('L')}`)
    .join('');
}

function measureAxis(points: Point[], axis: keyof Point): { center: number; extent: number } {
  const min = points.reduce((lowest, point) => Math.min(lowest, point[axis]), Infinity);
  const max = points.reduce((highest, point) => Math.max(highest, point[axis]), -Infinity);
  return { center: (min + max) / 2, extent: max - min };
}

/** Centers the strokes in `SIGNATURE_BOX` at whole coordinates, and keeps their aspect ratio. */
function fitStrokes(strokes: Stroke[]): Stroke[] {
  const { width, height } = SIGNATURE_BOX;
  const horizontal = measureAxis(strokes.flat(), 'x');
  const vertical = measureAxis(strokes.flat(), 'y');
  const scale = Math.min(
    MAX_SCALE,
    (width - 2 * BOX_PADDING) / horizontal.extent,
    (height - 2 * BOX_PADDING) / vertical.extent,
  );
  return strokes.map(stroke =>
    stroke.map(({ x, y }) => ({
      x: Math.round(width / 2 + (x - horizontal.center) * scale),
      y: Math.round(height / 2 + (y - vertical.center) * scale),
    })),
  );
}

/** Returns a `Signature.path`, simplified as far as the length limit requires. */
export function createSignaturePath(strokes: Stroke[]): string {
  const fittedStrokes = fitStrokes(strokes.slice(0, MAX_STROKE_COUNT));
  for (let tolerance = MIN_TOLERANCE; ; tolerance *= 2) {
    const path = formatStrokes(fittedStrokes.map(stroke => simplify(stroke, tolerance)));
    if (path.length <= MAX_TEXT_LENGTH) {
      return path;
    }
  }
}

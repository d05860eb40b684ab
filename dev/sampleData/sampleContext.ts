import type { Duration } from 'date-fns';
import type { ImportedPhoto } from '../../src/services/photos/importPhoto';
import type { WriteContext } from '../../src/services/records';

export interface SampleContext {
  /** Runs a write as if it had happened `age` ago. */
  writeInPast<Result>(
    age: Duration,
    operation: (context: WriteContext) => Promise<Result>,
  ): Promise<Result>;
  /** Imports a 4:3 SVG drawing as a camera photo taken `age` ago. */
  importDrawing(age: Duration, svgMarkup: string): Promise<ImportedPhoto>;
}

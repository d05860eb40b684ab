import type { Duration } from 'date-fns';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { sub } from 'date-fns/sub';
import {
  addLogEntry,
  createChecklist,
  startBurn,
  type LogEntryInput,
} from '../../src/features/burns';
import type { ImportedPhoto } from '../../src/services/photos/importPhoto';
import type { LogEntry, WriteContext } from '../../src/services/records';
import type { SampleContext } from './sampleContext';

/** Each `minute` counts from the start of the burn. */
export interface SampleBurnWriter {
  burnId: string;
  write<Result>(
    minute: number,
    operation: (context: WriteContext) => Promise<Result>,
  ): Promise<Result>;
  addEntry(minute: number, input: LogEntryInput): Promise<LogEntry>;
  importPhoto(minute: number, svgMarkup: string): Promise<ImportedPhoto>;
}

export const SAMPLE_MANAGER = { managerName: 'Burn boss', certificationNumber: 'CBM-0142' };
export const GO_CHECKLIST = createChecklist().map(item => ({ ...item, answer: 'yes' as const }));

/** Returns 15:00 UTC, which is mid-morning in the sample's time zones, on the date `age` ago. */
export function getPastMorning(age: Duration): Date {
  const morning = sub(new Date(), age);
  morning.setUTCHours(15, 0, 0, 0);
  return morning;
}

export async function startSampleBurn(
  { writeInPast, importDrawing }: SampleContext,
  startedAt: Date,
  input: Parameters<typeof startBurn>[1],
): Promise<SampleBurnWriter> {
  const getAge = (minute: number): Duration => ({
    seconds: differenceInSeconds(new Date(), addMinutes(startedAt, minute)),
  });
  const { id: burnId } = await writeInPast(getAge(0), context => startBurn(context, input));
  return {
    burnId,
    write: (minute, operation) => writeInPast(getAge(minute), operation),
    addEntry: (minute, entry) =>
      writeInPast(getAge(minute), context => addLogEntry(context, burnId, entry)),
    importPhoto: (minute, svgMarkup) => importDrawing(getAge(minute), svgMarkup),
  };
}

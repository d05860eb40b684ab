import type { Duration } from 'date-fns';
import { addMinutes } from 'date-fns/addMinutes';
import { sub } from 'date-fns/sub';
import {
  addLogEntry,
  createChecklist,
  startBurn,
  type LogEntryInput,
} from '../../src/features/burns';
import type { LogEntry, WriteContext } from '../../src/services/records';

/** Writes in one transaction, each time as if it were `minute` minutes after the burn started. */
export interface SampleBurnWriter {
  burnId: string;
  write<Result>(
    minute: number,
    operation: (context: WriteContext) => Promise<Result>,
  ): Promise<Result>;
  addEntry(minute: number, input: LogEntryInput): Promise<LogEntry>;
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
  context: WriteContext,
  startedAt: Date,
  input: Parameters<typeof startBurn>[1],
): Promise<SampleBurnWriter> {
  const getContext = (minute: number): WriteContext => ({
    ...context,
    now: addMinutes(startedAt, minute).toISOString(),
  });
  const { id: burnId } = await startBurn(getContext(0), input);
  return {
    burnId,
    write: (minute, operation) => operation(getContext(minute)),
    addEntry: (minute, entry) => addLogEntry(getContext(minute), burnId, entry),
  };
}

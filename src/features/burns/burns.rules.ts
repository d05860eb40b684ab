import type { Burn, LogEntryKind } from '../../services/records';
import type { BurnProgress, BurnStatus, ChecklistItem } from './burns.types';

export type TransitionError = 'not_allowed' | 'has_fire_entry' | 'no_smoke_report';

const NEXT_STATUSES: Record<BurnStatus, BurnStatus[]> = {
  active: ['mopup', 'cancelled'],
  mopup: ['complete'],
  complete: [],
  cancelled: ['active'],
};

export const IGNITION_KINDS: LogEntryKind[] = ['ignition_start', 'ignition_end'];

/** The kinds that show that the unit was lit, even if nobody logged the ignition. */
export const FIRE_KINDS: LogEntryKind[] = [...IGNITION_KINDS, 'behavior', 'spot', 'mopup'];

/** The kinds that record an event on the fire. A correction may change an entry to any of them. */
export const OBSERVATION_KINDS = [
  'weather',
  'note',
  'ignition_start',
  'ignition_end',
  'behavior',
  'spot',
  'mopup',
  'smoke',
] as const;

export function isBurnOpen({ status }: Pick<Burn, 'status'>): boolean {
  return status === 'active' || status === 'mopup';
}

/** Returns why a burn cannot move from `status` to `nextStatus`, or null if it can. */
export function getTransitionError(
  status: BurnStatus,
  nextStatus: BurnStatus,
  { hasFireEntry, hasSmokeReport }: Pick<BurnProgress, 'hasFireEntry' | 'hasSmokeReport'>,
): TransitionError | null {
  if (!NEXT_STATUSES[status].includes(nextStatus)) {
    return 'not_allowed';
  }
  if (nextStatus === 'cancelled' && hasFireEntry) {
    return 'has_fire_entry';
  }
  return nextStatus === 'complete' && !hasSmokeReport ? 'no_smoke_report' : null;
}

export function canCancelBurn({ status }: Burn, progress: BurnProgress): boolean {
  return getTransitionError(status, 'cancelled', progress) === null;
}

export function countAnswers(items: ChecklistItem[], answer: ChecklistItem['answer']): number {
  return items.filter(item => item.answer === answer).length;
}

export function hasAnyAnswer(items: ChecklistItem[]): boolean {
  return items.some(item => item.answer !== null);
}

export function isAwaitingIgnition({ status }: Burn, { ignitedAt }: BurnProgress): boolean {
  return status === 'active' && ignitedAt === null;
}

import { millisecondsInDay } from 'date-fns/constants';
import { RETENTION_DAYS } from '../../services/sync';
import { clampNumber } from '../../shared/utils/number.utils';

/** Counts a started day. A record that is still listed has at least that one. */
export function calculateDaysLeft(deletedAt: string, now: Date): number {
  const elapsedDays = (now.getTime() - Date.parse(deletedAt)) / millisecondsInDay;
  return clampNumber(Math.ceil(RETENTION_DAYS - elapsedDays), 1, RETENTION_DAYS);
}

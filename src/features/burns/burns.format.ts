import { i18n } from '../../i18n';
import { formatInstant } from '../../shared/utils/date.utils';
import { joinDetails } from '../../shared/utils/text.utils';
import type { BurnStatus, ChecklistItem } from './burns.types';

export function formatBurnStatus(status: BurnStatus): string {
  return i18n.t(`burns:statuses.${status}`);
}

/** Returns the go/no-go questions, unanswered. */
export function createChecklist(): ChecklistItem[] {
  const questions = i18n.t('logEntries:checklist.questions', { returnObjects: true });
  return Object.values(questions).map(question => ({ question, answer: null }));
}

/** Formats as "Jan 9, 2027 · CST". */
export function formatDateHeading(at: string, timeZone: string | null): string {
  const zoneName = formatInstant(at, 'timeWithZone', timeZone).split(' ').at(-1);
  return joinDetails([formatInstant(at, 'date', timeZone), zoneName]);
}

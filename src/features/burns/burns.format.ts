import { i18n } from '../../i18n';
import type { Plan } from '../../services/records';
import { formatInstant } from '../../shared/utils/date.utils';
import { joinDetails } from '../../shared/utils/text.utils';
import { listGoNoGoQuestions } from '../plans';
import type { BurnStatus, ChecklistItem } from './burns.types';

export function formatBurnStatus(status: BurnStatus): string {
  return i18n.t(`burns:statuses.${status}`);
}

/** Returns the go/no-go questions of `plan`, each with its answer in `previousItems` or null. */
export function createChecklist(
  plan?: Plan | null,
  previousItems: ChecklistItem[] = [],
): ChecklistItem[] {
  const standardQuestions = Object.values(
    i18n.t('logEntries:checklist.questions', { returnObjects: true }),
  );
  const questions = plan ? listGoNoGoQuestions(plan, standardQuestions) : standardQuestions;
  return questions.map(question => ({
    question,
    answer: previousItems.find(item => item.question === question)?.answer ?? null,
  }));
}

/** Formats as "Jan 9, 2027 · CST". */
export function formatDateHeading(at: string, timeZone: string | null): string {
  const zoneName = formatInstant(at, 'timeWithZone', timeZone).split(' ').at(-1);
  return joinDetails([formatInstant(at, 'date', timeZone), zoneName]);
}

import { i18n } from '../../i18n';
import type { BurnStatus, ChecklistItem } from './burns.types';

export function formatBurnStatus(status: BurnStatus): string {
  return i18n.t(`burns:statuses.${status}`);
}

/** Returns the go/no-go questions, unanswered. */
export function createChecklist(): ChecklistItem[] {
  const questions = i18n.t('logEntries:checklist.questions', { returnObjects: true });
  return Object.values(questions).map(question => ({ question, answer: null }));
}

import { useTranslation } from 'react-i18next';
import type { LogEntry } from '../../../services/records';
import { useFeedback } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { formatEntryTitle } from '../logEntries.format';
import { isOutOfRx } from '../readings.rules';
import { useTimelineInsertion } from './useTimeline';

/** Returns a function that shows a saved entry, and offers a note after an Out of Rx reading. */
export function useEntryFeedback(): (entry: LogEntry) => void {
  const { t } = useTranslation('logEntries');
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const insertEntry = useTimelineInsertion();
  return entry => {
    insertEntry(entry);
    if (isOutOfRx(entry)) {
      showToast({
        message: t('reading.savedOutOfRx'),
        action: {
          label: t('reading.addNote'),
          // `navigate` would reuse an editor that was opened while the toast was visible.
          onPress: () => navigation.push('LogEntryEditor', { burnId: entry.burnId, kind: 'note' }),
        },
      });
    } else if (entry.correctsEntryId) {
      showToast({ message: t('correction.saved') });
    } else {
      showToast({ message: t('form.saved', { title: formatEntryTitle(entry) }) });
    }
  };
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { EntryForm } from '../components/EntryForm';
import { useTimelineItem } from '../hooks/useTimeline';
import { getManualValues } from '../readings.rules';

export function LogEntryCorrectionScreen({
  route,
}: ScreenProps<'LogEntryCorrection'>): ReactElement {
  const { t } = useTranslation('logEntries');
  return (
    <QueryScreen
      query={useTimelineItem(route.params.entryId)}
      title={t('correction.action')}
      isEditor
    >
      {({ burn, item: { entry } }) => (
        <EntryForm
          burn={burn}
          source={{
            // A forecast cannot be typed, so a note replaces it.
            kind: entry.kind === 'forecast' ? 'note' : entry.kind,
            original: { ...entry, ...getManualValues(entry, burn.prescriptionSnapshot) },
            draft: route.params.draft,
          }}
        />
      )}
    </QueryScreen>
  );
}

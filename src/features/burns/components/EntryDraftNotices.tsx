import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecordStore } from '../../../services/records';
import { Button, Notice, Row, useFeedback } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { formatDateTime } from '../../../shared/utils/date.utils';
import { joinDetails } from '../../../shared/utils/text.utils';
import { deleteEntryDraft, type EntryDraft } from '../entryDrafts.repository';
import { parseDraftContent } from '../entryDrafts.rules';
import { useEntryDrafts } from '../hooks/useEntryDrafts';
import { formatEntryTitle } from '../logEntries.format';

function EntryDraftNotice({ draft }: { draft: EntryDraft }): ReactElement {
  const { t } = useTranslation('logEntries', { keyPrefix: 'draft' });
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const { confirmAction } = useFeedback();
  const { burnId, correctsEntryId } = draft;
  const { kind, at } = parseDraftContent(draft.json).values;
  const subject = joinDetails([formatEntryTitle({ kind }), draft.unitName]);

  function resumeDraft(): void {
    if (correctsEntryId) {
      navigation.navigate('LogEntryCorrection', { entryId: correctsEntryId, draft });
    } else {
      navigation.navigate('LogEntryEditor', { burnId, kind, draft });
    }
  }

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'create',
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await store.write(context => deleteEntryDraft(context, draft.id));
    }
  }

  const buttonProps = { isCompact: true, style: styles.button };
  return (
    <Notice
      icon="create"
      title={t(correctsEntryId ? 'correctionTitle' : 'title')}
      message={`${subject}\n${formatDateTime(at, draft.timeZone)}`}
    >
      <Row>
        <Button variant="secondary" label={t('discard')} onPress={discardDraft} {...buttonProps} />
        <Button label={t('resume')} onPress={resumeDraft} {...buttonProps} />
      </Row>
    </Notice>
  );
}

interface EntryDraftNoticesProps {
  unitId?: string;
  burnId?: string;
}

/** Offers each form that was open when the app was killed. `unitId` and `burnId` filter them. */
export function EntryDraftNotices({ unitId, burnId }: EntryDraftNoticesProps): ReactElement[] {
  return useEntryDrafts()
    .filter(draft => (!unitId || draft.unitId === unitId) && (!burnId || draft.burnId === burnId))
    .map(draft => <EntryDraftNotice key={draft.id} draft={draft} />);
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

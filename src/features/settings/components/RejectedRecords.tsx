import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordQuery } from '../../../services/records';
import { AppText, Card, Footnote, ItemSummary, SectionCaption } from '../../../shared/components';
import { describeRecord } from '../settings.format';
import { listRejectedRecords } from '../settings.repository';

/** Renders nothing unless the server has refused a record or a photo has failed to upload. */
export function RejectedRecords(): ReactElement | null {
  const { t } = useTranslation('settings');
  const { data: records = [] } = useRecordQuery({
    queryKey: ['rejectedRecords'],
    tables: ['syncQueue', 'photos', 'units'],
    read: listRejectedRecords,
  });
  if (records.length === 0) {
    return null;
  }
  return (
    <>
      <SectionCaption title={t('rejected.title')} />
      {records.map(record => (
        <Card key={`${record.id} ${record.reason}`} tone="yellow">
          <ItemSummary {...describeRecord(record)} iconTone="yellow" />
          <AppText variant="detail">
            {record.reason ? t('rejected.reason', { reason: record.reason }) : t('rejected.photo')}
          </AppText>
        </Card>
      ))}
      <Footnote>{t('rejected.footnote')}</Footnote>
    </>
  );
}

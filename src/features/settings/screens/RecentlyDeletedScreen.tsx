import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordQuery, useRecordStore } from '../../../services/records';
import { DELETABLE_TABLES, RETENTION_DAYS } from '../../../services/sync';
import {
  AppText,
  Button,
  Card,
  CardList,
  ItemSummary,
  Pill,
  QueryView,
  Row,
  Screen,
  ScreenHeader,
  useFeedback,
} from '../../../shared/components';
import { useClock } from '../../../shared/utils/clock';
import { describeRecord } from '../settings.format';
import { listDeletedRecords, restoreRecord, type DeletedRecord } from '../settings.repository';
import { calculateDaysLeft } from '../settings.rules';

const WARNING_THRESHOLD_DAYS = 7;

function DeletedRecordCard({ record }: { record: DeletedRecord }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deleted' });
  const store = useRecordStore();
  const { showToast } = useFeedback();
  const daysLeft = calculateDaysLeft(record.deletedAt, useClock().now());
  const description = describeRecord(record);
  const name = description.title;

  async function handleRestorePress(): Promise<void> {
    await store.write(context => restoreRecord(context, record));
    showToast({ message: t('restored', { name }) });
  }

  return (
    <Card>
      <ItemSummary {...description} iconTone="neutral" />
      <Row isSpread>
        <Pill
          icon="hourglass"
          tone={daysLeft <= WARNING_THRESHOLD_DAYS ? 'yellow' : 'neutral'}
          label={t('daysLeft', { count: daysLeft })}
        />
        <Button
          variant="secondary"
          isCompact
          icon="arrow-undo"
          label={t('restore')}
          accessibilityLabel={t('restoreNamed', { name })}
          onPress={handleRestorePress}
        />
      </Row>
    </Card>
  );
}

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deleted' });
  const query = useRecordQuery({
    queryKey: ['deletedRecords'],
    tables: [...DELETABLE_TABLES, 'serverDeletions'],
    read: listDeletedRecords,
  });
  const explanation = t('explanation', { days: RETENTION_DAYS });
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <QueryView query={query}>
        {records => (
          <CardList
            items={records}
            renderItem={record => <DeletedRecordCard record={record} />}
            header={
              records.length > 0 && (
                <AppText variant="detail" color="textSecondary">
                  {explanation}
                </AppText>
              )
            }
            emptyState={{ icon: 'trash', tone: 'neutral', title: t('empty'), message: explanation }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

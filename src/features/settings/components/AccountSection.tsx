import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncActivity, type SyncSummary } from '../../../services/sync';
import { AppText, Button, Card, ItemSummary, Pill, Row } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { formatDateTime } from '../../../shared/utils/date.utils';
import { SignInAgainNotice, useSyncNow, useSyncStatus } from '../../auth';
import { RejectedRecords } from './RejectedRecords';

export function LocalOnlySection(): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const navigation = useAppNavigation();
  return (
    <Card>
      <ItemSummary
        icon="phone-portrait"
        title={t('auth:status.localOnly')}
        subtitle={t('account.localOnly')}
      />
      <Button isCompact label={t('auth:signIn')} onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}

export function AccountSection({ summary }: { summary: SyncSummary }): ReactElement {
  const { t } = useTranslation('settings');
  const { label, icon, tone } = useSyncStatus();
  const activity = useSyncActivity();
  const syncNow = useSyncNow();
  const { email, lastSyncedAt } = summary.account;
  const lastSync = lastSyncedAt
    ? t('account.lastSynced', { time: formatDateTime(lastSyncedAt) })
    : t('account.neverSynced');
  return (
    <>
      <Card>
        <ItemSummary icon="person" title={email} subtitle={lastSync} />
        <Row>
          <Pill label={label} icon={icon} tone={tone} />
          {summary.missingPhotoCount > 0 && (
            <Pill
              icon="images"
              label={t('account.missingPhotos', { count: summary.missingPhotoCount })}
            />
          )}
        </Row>
        {activity === 'failed' && (
          <AppText variant="detail" color="textSecondary">
            {t('account.syncFailed')}
          </AppText>
        )}
        {activity !== 'unauthorized' && (
          <Button
            variant="secondary"
            isCompact
            icon="sync"
            label={t('account.syncNow')}
            onPress={syncNow}
          />
        )}
      </Card>
      <SignInAgainNotice />
      <RejectedRecords />
    </>
  );
}

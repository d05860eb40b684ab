import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useRecordQuery, useRecordStore } from '../../../services/records';
import {
  dismissNotice,
  listNotices,
  useSyncActivity,
  useSyncSummaryQuery,
} from '../../../services/sync';
import { Card, ItemSummary, Notice } from '../../../shared/components';
import { formatNumber } from '../../../shared/utils/number.utils';
import { useTheme } from '../../../theme';
import { useSyncNow } from '../hooks/useSyncStatus';
import { SignInAgainNotice } from './SignInAgainNotice';

function RestoreProgress(): ReactElement | null {
  const { t } = useTranslation(['auth', 'common']);
  const { tones } = useTheme();
  const account = useSyncSummaryQuery().data?.account;
  const activity = useSyncActivity();
  const syncNow = useSyncNow();
  if (!account?.isRestoring || activity === 'unauthorized') {
    return null;
  }
  const count = account.pulledCount;
  return activity === 'failed' ? (
    <Notice
      icon="cloud-offline"
      title={t('restore.pausedTitle')}
      message={t('restore.pausedMessage')}
      action={{ label: t('common:tryAgain'), onPress: syncNow }}
    />
  ) : (
    <Card tone="blue">
      <ItemSummary
        icon="cloud-download"
        iconTone="blue"
        title={t('restore.title')}
        subtitle={t('restore.progress', { count, value: formatNumber(count, 0) })}
        trailing={<ActivityIndicator aria-hidden color={tones.blue.text} />}
      />
    </Card>
  );
}

/** Everything that sync has to tell the user, for the top of the home screen. */
export function SyncBanners(): ReactElement {
  const { t } = useTranslation('auth');
  const store = useRecordStore();
  const { data: notices = [] } = useRecordQuery({
    queryKey: ['syncNotices'],
    tables: ['syncNotices', 'units'],
    read: listNotices,
  });
  return (
    <>
      <SignInAgainNotice />
      <RestoreProgress />
      {notices.map(({ recordId, kind, unitName }) => (
        <Notice
          key={recordId}
          title={t(`notices.${kind}.title`, { unitName })}
          message={t(`notices.${kind}.message`)}
          action={{
            label: t('notices.dismiss'),
            onPress: () => store.write(context => dismissNotice(context, recordId)),
          }}
        />
      ))}
    </>
  );
}

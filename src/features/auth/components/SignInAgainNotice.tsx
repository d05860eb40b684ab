import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncActivity } from '../../../services/sync';
import { Notice } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';

/** Renders nothing while the session is valid. */
export function SignInAgainNotice(): ReactElement | null {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  return useSyncActivity() === 'unauthorized' ? (
    <Notice
      icon="pause-circle"
      title={t('expired.title')}
      message={t('expired.message')}
      action={{ label: t('expired.action'), onPress: () => navigation.navigate('SignIn') }}
    />
  ) : null;
}

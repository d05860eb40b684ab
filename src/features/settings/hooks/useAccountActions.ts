import { HttpStatusCode, isAxiosError } from 'axios';
import { useTranslation } from 'react-i18next';
import { getHttpStatus } from '../../../services/api/httpStatus';
import { useSyncEngine, useSyncSummaryQuery } from '../../../services/sync';
import { useFeedback } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { UserFacingError } from '../../../shared/utils/errors';

interface AccountActions {
  signOut(): Promise<void>;
  deleteAccount(keepsLocalData: boolean): Promise<void>;
}

/** Each action asks first, and then closes every screen that showed the account's records. */
export function useAccountActions(): AccountActions {
  const { t } = useTranslation(['settings', 'auth']);
  const engine = useSyncEngine();
  const navigation = useAppNavigation();
  const { confirmAction, showToast } = useFeedback();
  const pendingCount = useSyncSummaryQuery().data?.pendingCount ?? 0;

  function navigateToHome(message: string, isError = false): void {
    navigation.reset({ routes: [{ name: 'Home' }] });
    showToast({ message, isError });
  }

  function throwDeletionError(error: unknown): never {
    if (getHttpStatus(error) === HttpStatusCode.Unauthorized) {
      throw new UserFacingError(t('auth:errors.signInRequired'));
    }
    throw isAxiosError(error) ? new UserFacingError(t('auth:errors.unreachable')) : error;
  }

  return {
    async signOut() {
      const isConfirmed = await confirmAction({
        icon: 'log-out',
        title: t('signOut.title', { count: pendingCount }),
        message: t('signOut.message', { count: pendingCount }),
        confirmLabel: t('signOut.action'),
        isDestructive: pendingCount > 0,
      });
      if (isConfirmed) {
        const hasServerCopy = await engine.signOut();
        // With pending changes, the dialog has already given this warning.
        const needsWarning = !hasServerCopy && pendingCount === 0;
        navigateToHome(t(needsWarning ? 'signOut.unconfirmed' : 'signOut.done'), needsWarning);
      }
    },
    async deleteAccount(keepsLocalData) {
      const isConfirmed = await confirmAction({
        icon: 'trash',
        title: t('deleteAccount.confirmTitle'),
        message: t(`deleteAccount.${keepsLocalData ? 'keep' : 'erase'}.confirmMessage`),
        confirmLabel: t('deleteAccount.confirm'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await engine.deleteAccount({ keepsLocalData }).catch(throwDeletionError);
        navigateToHome(t('deleteAccount.done'));
      }
    },
  };
}

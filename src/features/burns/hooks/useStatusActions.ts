import { useTranslation } from 'react-i18next';
import { useRecordStore, type Burn } from '../../../services/records';
import { useFeedback } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { changeBurnStatus } from '../burns.repository';
import type { BurnProgress, BurnStatus } from '../burns.types';

export type StatusActions = Record<
  'startMopup' | 'requestCompletion' | 'cancelBurn' | 'reopenBurn',
  () => Promise<void>
>;

export function useStatusActions(burn: Burn, progress: BurnProgress): StatusActions {
  const { t } = useTranslation('burns');
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const { confirmAction } = useFeedback();
  const burnId = burn.id;

  async function setStatus(status: Exclude<BurnStatus, 'complete'>): Promise<void> {
    await store.write(context => changeBurnStatus(context, burnId, status));
  }

  async function confirmMopup(title: string): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'water',
      title,
      message: t(progress.hasFireEntry ? 'mopup.message' : 'mopup.notIgnitedMessage'),
      confirmLabel: t('mopup.confirm'),
      cancelLabel: t('mopup.dismiss'),
    });
    if (isConfirmed) {
      await setStatus('mopup');
    }
  }

  async function requestSmokeReport(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'cloud',
      title: t('completion.smokeTitle'),
      message: t('errors.no_smoke_report'),
      confirmLabel: t('completion.addSmokeReport'),
    });
    if (isConfirmed) {
      navigation.navigate('LogEntryEditor', { burnId, kind: 'smoke' });
    }
  }

  return {
    startMopup: () => confirmMopup(t('mopup.title')),
    reopenBurn: () => setStatus('active'),
    async requestCompletion() {
      if (burn.status === 'active') {
        await confirmMopup(t('mopup.firstTitle'));
      } else if (progress.hasSmokeReport) {
        navigation.navigate('BurnCompletion', { burnId });
      } else {
        await requestSmokeReport();
      }
    },
    async cancelBurn() {
      const isConfirmed = await confirmAction({
        icon: 'close-circle',
        title: t('cancellation.title'),
        message: t('cancellation.message'),
        confirmLabel: t('cancellation.action'),
        cancelLabel: t('cancellation.dismiss'),
      });
      if (isConfirmed) {
        await setStatus('cancelled');
      }
    },
  };
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../components/feedback/useFeedback';

/**
 * Asks before the user leaves a screen that `hasChanges`. Returns a function that runs `save` with
 * the guard off, so that `save` can navigate away.
 */
export function useDiscardGuard(hasChanges: boolean): (save: () => Promise<void>) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useFeedback();
  const isSavingRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isSavingRef.current ||
      (await confirmAction({
        icon: 'create',
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  return async save => {
    isSavingRef.current = true;
    try {
      await save();
    } finally {
      isSavingRef.current = false;
    }
  };
}

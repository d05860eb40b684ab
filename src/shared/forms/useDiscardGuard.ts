import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../components/feedback/useFeedback';

/**
 * Asks before the user leaves a screen that `hasChanges`. Returns a function that runs `save` with
 * the guard off, so that `save` can navigate away. `onDiscard` runs when the user leaves in any
 * other way, with or without changes.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  onDiscard?: () => void,
): (save: () => Promise<void>) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useFeedback();
  const isSavingRef = useRef(false);

  function handleLeave(): void {
    if (!isSavingRef.current) {
      onDiscard?.();
    }
  }

  useEffect(() => (hasChanges ? undefined : navigation.addListener('beforeRemove', handleLeave)));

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
      handleLeave();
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

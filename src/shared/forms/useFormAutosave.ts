import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';
import { useClock } from '../utils/clock';

export const AUTOSAVE_DELAY_MS = 500;

/**
 * Calls `saveValues` within `AUTOSAVE_DELAY_MS` of the mount and of each edit, and at once when the
 * app leaves the foreground. It causes no render. Returns a function that stops it.
 */
export function useFormAutosave<Input extends FieldValues>(
  { getValues, subscribe }: Pick<UseFormReturn<Input>, 'getValues' | 'subscribe'>,
  saveValues: (values: Input) => Promise<void>,
): () => void {
  const clock = useClock();
  const isStoppedRef = useRef(false);

  const saveCurrentValues = useEffectEvent(() => {
    if (!isStoppedRef.current) {
      // The form still holds the values, and its submit reports a storage failure to the user.
      saveValues(getValues()).catch(error => console.warn('Form autosave failed', error));
    }
  });

  useEffect(() => {
    let cancelTimer: (() => void) | null = null;

    function flushPendingSave(): void {
      if (cancelTimer) {
        cancelTimer();
        cancelTimer = null;
        saveCurrentValues();
      }
    }

    function scheduleSave(): void {
      cancelTimer = cancelTimer ?? clock.setTimer(flushPendingSave, AUTOSAVE_DELAY_MS);
      // Timers do not run in the background.
      if (AppState.currentState === 'background') {
        flushPendingSave();
      }
    }

    scheduleSave();
    const unsubscribe = subscribe({ formState: { values: true }, callback: scheduleSave });
    const appStateSubscription = AppState.addEventListener('change', flushPendingSave);
    return () => {
      cancelTimer?.();
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [clock, subscribe]);

  return () => {
    isStoppedRef.current = true;
  };
}

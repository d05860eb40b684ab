import { useRef, useState } from 'react';
import { i18n } from '../../i18n';
import { useFeedback } from '../components/feedback/useFeedback';
import { UserFacingError } from '../utils/errors';

interface AsyncAction {
  runAction(): Promise<void>;
  isRunning: boolean;
}

/** Returns a function that shows `error` in a toast, and logs it if it is unexpected. */
export function useErrorReporter(): (error: unknown) => void {
  const { showToast } = useFeedback();
  return error => {
    if (error instanceof UserFacingError) {
      showToast({ message: error.message, isError: true });
    } else {
      console.error(error);
      showToast({ message: i18n.t('errors.actionFailed'), isError: true });
    }
  };
}

/** Ignores calls while the promise from `action` is pending, and reports its failure. */
export function useAsyncAction(action: () => unknown): AsyncAction {
  const reportError = useErrorReporter();
  // A second tap can arrive before the state update renders.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    try {
      const result = action();
      if (result instanceof Promise) {
        isRunningRef.current = true;
        setIsRunning(true);
        await result;
      }
    } catch (error) {
      reportError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}

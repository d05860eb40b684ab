import { createContext, useCallback, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useClock } from '../../utils/clock';
import type { ToastOptions } from './useFeedback';

const SHORT_DURATION_MS = 2000;
const LONG_DURATION_MS = 8000;

export interface ActiveToast extends ToastOptions {
  /** True while the focused screen has a `ToastOutlet` that is not a fallback. */
  hasOutlet: boolean;
  /** Returns the function that unregisters the outlet. */
  registerOutlet(): () => void;
  closeToast(): void;
}

export const ToastContext = createContext<ActiveToast | null>(null);

interface ToastState {
  activeToast: ActiveToast | null;
  showToast(options: ToastOptions): void;
}

/** Holds the toast outside the screens, so that it and its timer continue across a navigation. */
export function useToast(): ToastState {
  const clock = useClock();
  const [options, setOptions] = useState<ToastOptions | null>(null);
  const [outletCount, setOutletCount] = useState(0);

  useEffect(() => {
    if (!options) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(options.message);
    const durationMs = options.isError || options.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
    return clock.setTimer(() => setOptions(null), durationMs);
  }, [clock, options]);

  const registerOutlet = useCallback(() => {
    setOutletCount(count => count + 1);
    return () => setOutletCount(count => count - 1);
  }, []);

  const hasOutlet = outletCount > 0;
  const activeToast = useMemo(
    () => options && { ...options, hasOutlet, registerOutlet, closeToast: () => setOptions(null) },
    [options, hasOutlet, registerOutlet],
  );
  return { activeToast, showToast: setOptions };
}

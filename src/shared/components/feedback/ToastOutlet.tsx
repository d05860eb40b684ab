import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, useLayoutEffect, type ReactElement } from 'react';
import { Toast } from './Toast';
import { ToastContext, type ActiveToast } from './useToast';

interface ToastOutletProps {
  /** The outlet at the bottom edge of a `Screen`, which is used if the screen has no other. */
  isFallback?: boolean;
}

function FocusedToast({
  toast,
  isFallback,
}: ToastOutletProps & { toast: ActiveToast }): ReactElement | null {
  const isFocused = useIsFocused();
  const { hasOutlet, registerOutlet } = toast;
  useLayoutEffect(
    () => (isFocused && !isFallback ? registerOutlet() : undefined),
    [isFocused, isFallback, registerOutlet],
  );
  const isVisible = isFocused && !(isFallback && hasOutlet);
  return isVisible ? <Toast toast={toast} isAtBottomEdge={isFallback} /> : null;
}

/** Shows the current toast within the layout of the focused screen, so that it covers no control. */
export function ToastOutlet({ isFallback }: ToastOutletProps): ReactElement | null {
  const toast = useContext(ToastContext);
  // The failure screens are outside the navigator, where `useIsFocused` throws.
  const isInNavigator = useContext(NavigationContext) !== undefined;
  return toast && isInNavigator ? <FocusedToast toast={toast} isFallback={isFallback} /> : null;
}

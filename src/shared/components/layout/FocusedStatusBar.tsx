import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';

/** Styles the status bar only while its screen is on top; the screens below stay mounted. */
export function FocusedStatusBar({ isOnDark }: { isOnDark: boolean }): ReactElement | null {
  const barStyle = isOnDark ? 'light-content' : 'dark-content';
  return useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;
}

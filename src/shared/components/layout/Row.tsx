import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../../theme';

interface RowProps extends ViewProps {
  /** Pushes the first and last child to opposite ends. */
  isSpread?: boolean;
}

/** Lays out its children side by side, and wraps when they do not fit. */
export function Row({ isSpread, style, ...viewProps }: RowProps): ReactElement {
  return <View style={[styles.row, isSpread && styles.spread, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  spread: { justifyContent: 'space-between' },
});

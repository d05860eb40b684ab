import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { createThemedStyles } from '../../../theme';

/** The root of a screen: a header, then a `ScrollBody` or `CardList`, then an optional `ActionBar`. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    // Android needs padding too, because an edge-to-edge window does not resize for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
  }),
);

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../../theme';
import { ToastOutlet } from '../feedback/ToastOutlet';

/** The root of a screen: a header, then a `ScrollBody` or `CardList`, then an optional `ActionBar`. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      {children}
      <ToastOutlet isFallback />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
  }),
);

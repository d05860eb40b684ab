import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../../../theme';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { ToastOutlet } from '../feedback/ToastOutlet';
import { Button } from '../ui/Button';

interface ActionBarProps {
  primary: ComponentProps<typeof Button>;
  secondary?: ComponentProps<typeof Button>;
  /** Shown above the buttons, except while the keyboard needs the room. */
  children?: ReactNode;
}

/** The main action of a screen, fixed above the home indicator and the keyboard. */
export function ActionBar({ primary, secondary, children }: ActionBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const paddingBottom = isKeyboardVisible ? spacing.md : Math.max(insets.bottom, spacing.md);
  // With large text, the labels fit in one row only without the icons.
  const iconOverride = useIsTextLarge() && { icon: undefined };
  return (
    <>
      <ToastOutlet />
      <View style={[styles.bar, { paddingBottom }]}>
        {!isKeyboardVisible && children}
        <View style={styles.buttons}>
          {secondary && (
            <Button variant="secondary" {...secondary} {...iconOverride} style={styles.secondary} />
          )}
          <Button {...primary} {...iconOverride} style={styles.primary} />
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    bar: {
      gap: spacing.sm,
      paddingTop: spacing.md,
      paddingHorizontal: spacing.lg,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    secondary: { flexGrow: 2, paddingHorizontal: spacing.md },
    primary: { flexGrow: 3, paddingHorizontal: spacing.md },
  }),
);

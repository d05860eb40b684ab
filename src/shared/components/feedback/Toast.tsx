import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, maxFontScale, spacing, touchTarget } from '../../../theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import type { ActiveToast } from './useToast';

interface ToastProps {
  toast: ActiveToast;
  /** Extends the toast behind the home indicator. */
  isAtBottomEdge?: boolean;
}

export function Toast({ toast, isAtBottomEdge }: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = isAtBottomEdge ? insets.bottom : 0;
  const { runAction } = useAsyncAction(() => {
    toast.closeToast();
    return toast.action?.onPress();
  });
  return (
    <View role="status" style={[styles.toast, toast.isError && styles.error, { paddingBottom }]}>
      <Touchable onPress={toast.closeToast} style={styles.content}>
        <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} color="onHero" />
        <AppText
          variant="detailStrong"
          color="onHero"
          maxFontSizeMultiplier={maxFontScale.chrome}
          style={styles.message}
        >
          {toast.message}
        </AppText>
      </Touchable>
      {toast.action && (
        <Touchable aria-label={toast.action.label} onPress={runAction} style={styles.action}>
          <AppText
            variant="bodyStrong"
            color="onHeroSecondary"
            maxFontSizeMultiplier={maxFontScale.chrome}
          >
            {toast.action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) =>
  StyleSheet.create({
    toast: { flexDirection: 'row', backgroundColor: colors.toast },
    error: { backgroundColor: tones.alert.fill },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: touchTarget.large,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    message: { flex: 1 },
    action: { justifyContent: 'center', minWidth: touchTarget.large, paddingRight: spacing.lg },
  }),
);

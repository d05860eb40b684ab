import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius, spacing, touchTarget } from '../../../theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useClock } from '../../utils/clock';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import type { ToastOptions } from './useFeedback';

const SHORT_DURATION_MS = 2000;
const LONG_DURATION_MS = 8000;
/** Clears the header's buttons. The bottom of the screen belongs to the keyboard and the main action. */
const TOP_OFFSET = 64;

export function Toast({ toast, onClose }: { toast: ToastOptions; onClose(): void }): ReactElement {
  const styles = useStyles();
  const clock = useClock();
  const top = useSafeAreaInsets().top + TOP_OFFSET;
  const { runAction } = useAsyncAction(() => {
    onClose();
    return toast.action?.onPress();
  });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
    return clock.setTimer(onClose, durationMs);
  }, [clock, toast, onClose]);

  return (
    <View role="status" style={[styles.toast, toast.isError && styles.error, { top }]}>
      <Touchable onPress={onClose} style={styles.content}>
        <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} color="onHero" />
        <AppText variant="detailStrong" color="onHero" style={styles.message}>
          {toast.message}
        </AppText>
      </Touchable>
      {toast.action && (
        <Touchable aria-label={toast.action.label} onPress={runAction} style={styles.action}>
          <AppText variant="bodyStrong" color="onHeroSecondary">
            {toast.action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      flexDirection: 'row',
      minHeight: touchTarget.large,
      borderRadius: radius.card,
      backgroundColor: colors.toast,
      boxShadow: `0 6px 18px ${colors.shadow}`,
    },
    error: { backgroundColor: tones.alert.fill },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    message: { flex: 1 },
    action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  }),
);

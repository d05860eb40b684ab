import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
// The only import of this library, which React Native 0.87 breaks by removing InteractionManager.
import Modal from 'react-native-modal';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../../../theme';
import { Touchable } from '../ui/Touchable';

const ANIMATION_MS = 160;

interface OverlayProps {
  accessibilityLabel: string;
  placement: 'center' | 'bottom';
  /**
   * Fills the parent view instead of opening a native modal. iOS cannot present a picker or the
   * share sheet while a native modal is closing, so the root-level dialogs and menus are inline.
   */
  isInline?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A modal layer that is open while it is mounted. */
export function Overlay({
  accessibilityLabel,
  placement,
  isInline,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const { colors, isDark } = useTheme();
  const frame = useSafeAreaFrame();
  return (
    <Modal
      role="dialog"
      aria-label={accessibilityLabel}
      isVisible
      coverScreen={!isInline}
      statusBarTranslucent
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      animationIn={placement === 'bottom' ? 'slideInUp' : 'fadeIn'}
      animationInTiming={ANIMATION_MS}
      backdropTransitionInTiming={ANIMATION_MS}
      customBackdrop={
        <Touchable
          aria-hidden
          role="none"
          tabIndex={-1}
          onPress={onClose}
          style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
        />
      }
      backdropOpacity={isDark ? 0.72 : 0.5}
      useNativeDriver
      useNativeDriverForBackdrop
      onBackButtonPress={onClose}
      style={styles[placement]}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  center: { justifyContent: 'center', margin: spacing.xxl },
  bottom: { justifyContent: 'flex-end', margin: 0 },
});

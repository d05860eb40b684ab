import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  createThemedStyles,
  maxFontScale,
  radius,
  spacing,
  touchTarget,
  useTheme,
  type ColorName,
} from '../../../theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'onHero',
  link: 'primary',
  destructiveLink: 'danger',
} satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof CONTENT_COLORS;

export interface ButtonAction {
  label: string;
  icon?: IconName;
  /** While a returned promise is pending, taps are ignored. A rejection shows an error toast. */
  onPress(): unknown;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  isCompact?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isCompact,
  isDisabled,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { runAction, isRunning } = useAsyncAction(onPress);
  const contentColor = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isRunning}
      disabled={isDisabled}
      onPress={runAction}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {isRunning && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isRunning && icon && <Icon name={icon} color={contentColor} />}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'subheading'}
        color={contentColor}
        isCentered
        maxFontSizeMultiplier={maxFontScale.chrome}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      maxWidth: '100%',
      minHeight: touchTarget.large,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderRadius: radius.control,
    },
    compact: { minHeight: touchTarget.standard, paddingHorizontal: spacing.md },
    primary: { backgroundColor: colors.primary },
    secondary: {
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.controlBorder,
    },
    destructive: { backgroundColor: tones.alert.fill },
    link: {},
    destructiveLink: {},
    label: { flexShrink: 1 },
  }),
);

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing, useTheme, type Tone } from '../../../theme';
import { Touchable } from './Touchable';

interface CardProps {
  tone?: Tone;
  onPress?(): void;
  onPressIn?(): void;
  /** Without it, a screen reader reads the text inside the card. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  tone = 'neutral',
  onPress,
  onPressIn,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactElement {
  const { tint, border } = useTheme().tones[tone];
  const cardStyle = [styles.card, { backgroundColor: tint, borderColor: border }, style];
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      onPressIn={onPressIn}
      style={cardStyle}
    >
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderWidth: 1, borderRadius: radius.card },
});

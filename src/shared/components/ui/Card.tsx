import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  createPaletteStyles,
  createThemedStyles,
  radius,
  spacing,
  type Tone,
} from '../../../theme';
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
  const toneStyles = useToneStyles();
  const cardStyle = [styles.card, toneStyles[tone], style];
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

const useToneStyles = createThemedStyles(({ tones }) =>
  createPaletteStyles(tones, ({ tint, border }) => ({
    backgroundColor: tint,
    borderColor: border,
  })),
);

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderWidth: 1, borderRadius: radius.card },
});

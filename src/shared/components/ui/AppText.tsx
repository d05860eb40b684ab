import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  createPaletteStyles,
  createThemedStyles,
  maxFontScale,
  typography,
  type ColorName,
  type TextVariant,
  type Tone,
} from '../../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Uses the tone's text color instead of `color`. */
  tone?: Tone;
  isCentered?: boolean;
}

export const AppText = memo(
  ({
    variant = 'body',
    color = 'text',
    tone,
    isCentered,
    style,
    ...textProps
  }: AppTextProps): ReactElement => {
    const { colors, tones } = useColorStyles();
    const colorStyle = tone ? tones[tone] : colors[color];
    return (
      <Text
        maxFontSizeMultiplier={maxFontScale.content}
        style={[styles[variant], colorStyle, isCentered && styles.centered, style]}
        {...textProps}
      />
    );
  },
);

const useColorStyles = createThemedStyles(({ colors, tones }) => ({
  colors: createPaletteStyles(colors, color => ({ color })),
  tones: createPaletteStyles(tones, ({ text }) => ({ color: text })),
}));

const styles = StyleSheet.create({
  ...typography,
  centered: { textAlign: 'center' },
});

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  createPaletteStyles,
  createThemedStyles,
  maxFontScale,
  radius,
  spacing,
  type Tone,
} from '../../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isLarge?: boolean;
}

export const Pill = memo(({ label, tone = 'neutral', icon, isLarge }: PillProps): ReactElement => {
  const toneStyles = useToneStyles();
  return (
    <View style={[styles.pill, isLarge && styles.large, toneStyles[tone]]}>
      {icon && <Icon name={icon} size={isLarge ? 20 : 14} tone={tone} />}
      <AppText
        variant={isLarge ? 'subheading' : 'captionStrong'}
        tone={tone}
        maxFontSizeMultiplier={maxFontScale.chrome}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
});

const useToneStyles = createThemedStyles(({ tones }) =>
  createPaletteStyles(tones, ({ fill }) => ({ backgroundColor: fill })),
);

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    // Gives every single digit the same width.
    minWidth: 30,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.round,
  },
  large: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  label: { flexShrink: 1 },
});

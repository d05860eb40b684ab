import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { maxFontScale, radius, spacing, useTheme, type Tone } from '../../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isLarge?: boolean;
}

export function Pill({ label, tone = 'neutral', icon, isLarge }: PillProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.pill, isLarge && styles.large, { backgroundColor: tones[tone].fill }]}>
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
}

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

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface RadioCardProps {
  accessibilityLabel: string;
  /** The label replaces the card's text for a screen reader, so pass any description here. */
  accessibilityHint?: string;
  isSelected: boolean;
  onPress(): void;
  /** Shown beside the selection mark. */
  heading: ReactNode;
  /** Shown below the heading, at full width. */
  children?: ReactNode;
}

export function RadioCard({
  accessibilityLabel,
  accessibilityHint,
  isSelected,
  onPress,
  heading,
  children,
}: RadioCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.headingRow}>
        <View style={styles.heading}>{heading}</View>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'primary' : 'placeholder'}
        />
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) =>
  StyleSheet.create({
    card: {
      gap: spacing.sm,
      padding: 15,
      borderWidth: 2,
      borderColor: colors.border,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: tones.brand.tint },
    headingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    heading: { flex: 1 },
  }),
);

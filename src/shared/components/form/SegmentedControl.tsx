import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  createThemedStyles,
  largeTargetHitSlop,
  maxFontScale,
  radius,
  spacing,
  touchTarget,
} from '../../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import type { ChoiceOption } from './ChoiceField';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: ReadonlyArray<ChoiceOption<Value>>;
  value: Value | null;
  onChange(value: Value): void;
}

/** One choice among two to four short options that share the width. */
export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: largeTargetHitSlop, bottom: largeTargetHitSlop }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <AppText
              variant="detailStrong"
              color={color}
              maxFontSizeMultiplier={maxFontScale.chrome}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: largeTargetHitSlop,
      borderRadius: radius.card,
      backgroundColor: tones.neutral.fill,
    },
    segment: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: touchTarget.standard,
      paddingHorizontal: spacing.xs,
      borderRadius: radius.control,
    },
    selected: { backgroundColor: colors.primary },
  }),
);

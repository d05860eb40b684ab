import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, spacing, touchTarget } from '../../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  isLarge?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  icon,
  role = 'radio',
  isSelected,
  isLarge,
  onPress,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isLarge && styles.large, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="detailStrong" color={color} numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minWidth: touchTarget.large,
      maxWidth: 256,
      minHeight: touchTarget.standard,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: touchTarget.large / 2,
      backgroundColor: colors.surface,
    },
    large: { minHeight: touchTarget.large },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1 },
  }),
);

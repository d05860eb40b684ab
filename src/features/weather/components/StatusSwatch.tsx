import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../../../shared/components';
import { createThemedStyles, type ColorName } from '../../../theme';
import type { HourStatus } from '../burnWindows.rules';

/** Each status has its own icon or none, so that color is not the only signal. */
const STATUS_ICONS: Record<HourStatus, { name: IconName; color: ColorName } | null> = {
  in_rx: { name: 'checkmark-sharp', color: 'onPrimary' },
  one_out: { name: 'remove-sharp', color: 'heroBurning' },
  more_out: null,
  incomplete: { name: 'help-sharp', color: 'textSecondary' },
  red_flag: { name: 'flag', color: 'onHero' },
};

interface StatusSwatchProps {
  status: HourStatus;
  style: StyleProp<ViewStyle>;
}

export function StatusSwatch({ status, style }: StatusSwatchProps): ReactElement {
  const styles = useStyles();
  const icon = STATUS_ICONS[status];
  return (
    <View style={[styles.swatch, styles[status], style]}>
      {icon && <Icon size={12} {...icon} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) =>
  StyleSheet.create({
    swatch: { alignItems: 'center', justifyContent: 'center', borderRadius: 4 },
    in_rx: { backgroundColor: colors.success },
    one_out: { backgroundColor: tones.yellow.solid },
    more_out: { backgroundColor: colors.track },
    incomplete: { borderWidth: 1, borderColor: colors.controlBorder },
    red_flag: { backgroundColor: tones.alert.fill },
  }),
);

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type Tone } from '../../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'brand',
  size = 44,
  isRound,
}: IconTileProps): ReactElement {
  const { tones } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: isRound ? radius.round : size / 4,
    backgroundColor: tones[tone].fill,
  };
  return (
    <View style={[styles.tile, shape]}>
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

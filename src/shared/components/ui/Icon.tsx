import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { memo, type ReactElement } from 'react';
import { useTheme, type ColorName, type Tone } from '../../../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Uses the tone's text color instead of `color`. */
  tone?: Tone;
}

/** Decorative: screen readers skip it, so the parent carries the label. */
export const Icon = memo(({ name, size = 20, color = 'text', tone }: IconProps): ReactElement => {
  const { colors, tones } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={tone ? tones[tone].text : colors[color]} />
  );
});

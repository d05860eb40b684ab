import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, Icon, type IconName } from '../../../shared/components';
import type { Tone } from '../../../theme';

interface IconLineProps {
  icon: IconName;
  text: string;
  /** Emphasizes the line. Without it the line has the secondary text color. */
  tone?: Tone;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function IconLine({
  icon,
  text,
  tone,
  accessibilityLabel,
  style,
}: IconLineProps): ReactElement {
  return (
    <View accessible role="group" aria-label={accessibilityLabel} style={[styles.line, style]}>
      <Icon name={icon} size={16} color="textSecondary" tone={tone} />
      <AppText
        variant={tone ? 'detailStrong' : 'detail'}
        color="textSecondary"
        tone={tone}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  text: { flexShrink: 1 },
});

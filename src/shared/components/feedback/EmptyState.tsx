import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, spacing, useTheme, type Tone } from '../../../theme';
import { AppText } from '../ui/AppText';
import { Button, type ButtonAction } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

/** At the default text size. In a shorter window, the rings would push the action out of view. */
const MIN_HEIGHT_FOR_RINGS = 700;

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonAction;
  children?: ReactNode;
}

/** Fills the space of missing content, and says what to do next. */
export function EmptyState({
  icon,
  tone = 'brand',
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const { fill, border } = useTheme().tones[tone];
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.container}>
      {height / fontScale < MIN_HEIGHT_FOR_RINGS ? (
        <IconTile icon={icon} tone={tone} size={56} isRound />
      ) : (
        <View style={[styles.ring, { borderColor: fill }]}>
          <View style={[styles.ring, { borderColor: border }]}>
            <IconTile icon={icon} tone={tone} size={64} isRound />
          </View>
        </View>
      )}
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.button} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  ring: { padding: 10, borderWidth: 1, borderRadius: radius.round },
  title: { marginTop: spacing.sm },
  message: { width: '100%', maxWidth: 320 },
  button: { marginTop: spacing.md, paddingHorizontal: spacing.xxl },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { maxFontScale, spacing, type Tone } from '../../../theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: ButtonAction;
  /** Limits the text size, for a notice in a bar that does not scroll. */
  isFixed?: boolean;
  children?: ReactNode;
}

/** A tinted card that explains a state and, optionally, offers the next step. */
export function Notice({
  tone = 'yellow',
  icon = 'alert-circle',
  title,
  message,
  action,
  isFixed,
  children,
}: NoticeProps): ReactElement {
  const textProps = {
    tone: tone === 'alert' ? tone : undefined,
    maxFontSizeMultiplier: isFixed ? maxFontScale.chrome : maxFontScale.content,
  };
  return (
    <Card tone={tone}>
      <View accessible aria-live="polite" style={styles.row}>
        <Icon name={icon} size={22} tone={tone} />
        <View style={styles.text}>
          {title ? (
            <AppText variant="bodyStrong" {...textProps}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant={title ? 'detail' : 'body'} {...textProps}>
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {children}
      {action && <Button variant="secondary" isCompact {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});

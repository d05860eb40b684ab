import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../../theme';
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
  children?: ReactNode;
}

/** A tinted card that explains a state and, optionally, offers the next step. */
export function Notice({
  tone = 'yellow',
  icon = 'alert-circle',
  title,
  message,
  action,
  children,
}: NoticeProps): ReactElement {
  const textTone = tone === 'alert' ? tone : undefined;
  return (
    <Card tone={tone}>
      <View accessible aria-live="polite" style={styles.row}>
        <Icon name={icon} size={22} tone={tone} />
        <View style={styles.text}>
          {title ? (
            <AppText variant="bodyStrong" tone={textTone}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant={title ? 'detail' : 'body'} tone={textTone}>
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

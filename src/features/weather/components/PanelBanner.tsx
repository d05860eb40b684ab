import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, type IconName } from '../../../shared/components';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { spacing, useTheme, type Tone } from '../../../theme';

export interface PanelBannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
}

/** A full-width status line of the weather panel. */
export function PanelBanner({ tone, icon, title, detail }: PanelBannerProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].fill;
  useAnnouncement(title);
  return (
    <View accessible aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" tone={tone}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" tone={tone}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});

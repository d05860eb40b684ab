import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName, type Tone } from '../../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';

export interface ItemSummaryProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  subtitleColor?: ColorName;
  /** Shown in a tinted square. */
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  /** A pill beside the text. It moves below the text on a narrow screen. */
  badge?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
}

/** The first line of a card or the content of a list row. */
export function ItemSummary({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  iconTone,
  leading,
  badge,
  trailing,
  hasChevron,
}: ItemSummaryProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={titleColor}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="detail" color={subtitleColor}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {badge}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="placeholder" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  // With flexShrink, Yoga would ignore the basis, and the badge would never wrap.
  text: { flexGrow: 1, maxWidth: '100%', flexBasis: 120 },
});

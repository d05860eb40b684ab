import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, type ColorName, type Tone } from '../../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';

/** At the default text size. The badge wraps if the text would otherwise be narrower. */
const MIN_TEXT_WIDTH = 120;
/** At the default text size. In a narrower window, icons on both sides would split long words. */
const MIN_WIDTH_FOR_ICONS = 220;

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
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = MIN_TEXT_WIDTH * fontScale;
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_ICONS;
  return (
    <View style={styles.row}>
      {leading}
      {icon && !isNarrow && <IconTile icon={icon} tone={iconTone} />}
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis }]}>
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
      {hasChevron && !(isNarrow && leading) && (
        <Icon name="chevron-forward" size={18} color="placeholder" />
      )}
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
  text: { flexGrow: 1, maxWidth: '100%' },
});

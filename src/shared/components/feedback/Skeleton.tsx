import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { Card } from '../ui/Card';

const CARD_OPACITIES = [1, 0.7, 0.4];

/** Stands in for a list of cards while it loads. */
export function Skeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {CARD_OPACITIES.map(opacity => (
        <Card key={opacity} style={[styles.card, { opacity }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.titleLine]} />
            <View style={[styles.line, styles.detailLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    list: { flex: 1, gap: spacing.md, padding: spacing.lg },
    card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xxl },
    tile: { width: 44, height: 44, borderRadius: radius.tile, backgroundColor: colors.track },
    lines: { flex: 1, gap: spacing.sm },
    line: { height: 12, borderRadius: radius.round, backgroundColor: colors.track },
    titleLine: { width: '70%' },
    detailLine: { width: '45%' },
  }),
);

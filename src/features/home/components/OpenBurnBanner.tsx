import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, ItemSummary } from '../../../shared/components';
import { useNow } from '../../../shared/hooks/useNow';
import { formatDuration } from '../../../shared/utils/date.utils';
import { createThemedStyles, spacing } from '../../../theme';
import { useBurnLink, useBurnPreload } from '../../burns';
import type { OpenBurn } from '../home.types';

export function OpenBurnBanner({ burn }: { burn: OpenBurn }): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const link = useBurnLink(burn.id);
  useBurnPreload(burn.id);
  const duration = formatDuration(useNow().getTime() - Date.parse(burn.startedAt));
  return (
    <Card {...link} style={styles.banner}>
      <ItemSummary
        leading={<Icon name="flame" size={26} color="ember" />}
        title={t(`banner.${burn.status}`, { unitName: burn.unitName })}
        titleColor="onHero"
        subtitle={t(`banner.${burn.status}Duration`, { duration })}
        subtitleColor="onHeroMuted"
        trailing={<Icon name="chevron-forward" size={18} color="onHeroMuted" />}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, tones, isDark }) =>
  StyleSheet.create({
    banner: {
      paddingVertical: spacing.md,
      borderColor: isDark ? tones.brand.solid : colors.heroBurning,
      backgroundColor: colors.heroBurning,
    },
  }),
);

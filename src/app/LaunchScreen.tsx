import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../shared/components';
import { createThemedStyles, useTheme } from '../theme';

/** Continues the native launch screen while the database opens. */
export function LaunchScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.screen}>
      <BrandMark size={120} color={colors.onHero} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    screen: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.hero,
    },
  }),
);

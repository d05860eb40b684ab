import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  AppText,
  HeroHeader,
  IconButton,
  QueryView,
  Row,
  Screen,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { maxFontScale, spacing, touchTarget } from '../../../theme';
import { SyncBadge } from '../../auth';
import { HomeTotals } from '../components/HomeTotals';
import { UnitList } from '../components/UnitList';
import { useHomeOverview, useOpenBurns } from '../hooks/useHomeOverview';

/** Below this width the badge would wrap and unwrap as its label changes, which moves the list. */
const MIN_WIDTH_FOR_LARGE_TITLE = 375;

export function UnitListScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation(['home', 'settings']);
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_TITLE;
  const openBurns = useOpenBurns();
  const overviewQuery = useHomeOverview();
  return (
    <Screen>
      <HeroHeader>
        <View style={styles.topRow}>
          <Row isSpread style={styles.titleRow}>
            <AppText
              role="heading"
              variant={isNarrow ? 'title' : 'display'}
              color="onHero"
              maxFontSizeMultiplier={maxFontScale.chrome}
              style={styles.title}
            >
              {t('title')}
            </AppText>
            <SyncBadge />
          </Row>
          <IconButton
            icon="settings-outline"
            color="onHero"
            label={t('settings:title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        <HomeTotals overview={overviewQuery.data} />
      </HeroHeader>
      <QueryView query={overviewQuery}>
        {({ units }) => <UnitList units={units} openBurns={openBurns} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topRow: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.md },
  titleRow: { flex: 1, rowGap: 0 },
  title: { lineHeight: touchTarget.standard },
});

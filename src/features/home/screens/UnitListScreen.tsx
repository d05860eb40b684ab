import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, HeroHeader, QueryView, Row, Screen } from '../../../shared/components';
import { maxFontScale, touchTarget } from '../../../theme';
import { HomeTotals } from '../components/HomeTotals';
import { UnitList } from '../components/UnitList';
import { useHomeOverview } from '../hooks/useHomeOverview';

export function UnitListScreen(): ReactElement {
  const { t } = useTranslation('home');
  const overviewQuery = useHomeOverview();
  return (
    <Screen>
      <HeroHeader>
        <Row isSpread style={styles.titleRow}>
          <AppText
            role="heading"
            variant="display"
            color="onHero"
            maxFontSizeMultiplier={maxFontScale.chrome}
          >
            {t('title')}
          </AppText>
        </Row>
        <HomeTotals overview={overviewQuery.data} />
      </HeroHeader>
      <QueryView query={overviewQuery}>{overview => <UnitList overview={overview} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: touchTarget.standard },
});

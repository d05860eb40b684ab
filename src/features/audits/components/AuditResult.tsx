import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Audit } from '../../../services/records';
import { AppText, Card, Footnote, Notice, SectionCaption } from '../../../shared/components';
import { formatHighFactors } from '../audits.format';
import { isRaisedByStructures, sortFactorsByPoints } from '../audits.rules';
import { FactorRow } from './FactorRow';
import { RatingPill } from './RatingPill';
import { ScoreScale } from './ScoreScale';

export function AuditResult({
  factors,
  score,
  rating,
}: Pick<Audit, 'factors' | 'score' | 'rating'>): ReactElement {
  const { t } = useTranslation('audits');
  const highFactors = formatHighFactors(factors);
  return (
    <>
      <Card style={styles.scoreCard}>
        <AppText
          role="heading"
          aria-label={t('score', { score })}
          variant="score"
          allowFontScaling={false}
          style={styles.score}
        >
          {score}
        </AppText>
        <RatingPill rating={rating} isLarge />
        {highFactors ? <Footnote>{highFactors}</Footnote> : null}
        <ScoreScale score={score} />
      </Card>
      {isRaisedByStructures(factors) && <Notice icon="arrow-up-circle" message={t('raised')} />}
      <SectionCaption title={t('contributingFactors')} />
      <Card>
        {sortFactorsByPoints(factors).map(factor => (
          <FactorRow key={factor} factors={factors} factor={factor} />
        ))}
      </Card>
      <Footnote>{t('method')}</Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  scoreCard: { alignItems: 'center' },
  score: { marginBottom: -6 },
});

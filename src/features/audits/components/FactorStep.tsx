import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ActionBar,
  AppText,
  Footnote,
  IconTile,
  Pill,
  ProgressBar,
  RadioCard,
  Row,
  Screen,
  ScreenHeader,
  ScrollBody,
  type IconName,
} from '../../../shared/components';
import { spacing } from '../../../theme';
import { AUDIT_FACTORS, FACTOR_LEVELS, type AuditFactor } from '../audits.rules';
import type { AuditWizard } from '../hooks/useAuditWizard';
import { LEVEL_TONES } from './ratingAppearance';

const FACTOR_ICONS: Record<AuditFactor, IconName> = {
  slope: 'trending-up',
  fuelGroup: 'leaf',
  ignition: 'flame',
  containment: 'scan',
  structures: 'home',
  neighbors: 'chatbubbles',
  crew: 'people',
};

interface FactorStepProps {
  factor: AuditFactor;
  wizard: AuditWizard;
}

export function FactorStep({ factor, wizard }: FactorStepProps): ReactElement {
  const { t } = useTranslation(['audits', 'common']);
  const stepNumber = wizard.stepIndex + 1;
  const stepCount = AUDIT_FACTORS.length;
  const stepLabel = t('step', { stepNumber, stepCount });
  const factorName = t(`factors.${factor}.name`);
  const selectedLevel = wizard.answers[factor];
  return (
    <Screen>
      <ScreenHeader title={t('title')} subtitle={stepLabel} isClose />
      <ScrollBody key={factor}>
        <ProgressBar
          accessibilityLabel={stepLabel}
          value={stepNumber}
          total={stepCount}
          isSegmented
        />
        <View style={styles.question}>
          <IconTile icon={FACTOR_ICONS[factor]} size={52} />
          <AppText role="heading" variant="title" style={styles.title}>
            {factorName}
          </AppText>
          <AppText color="textSecondary">{t(`factors.${factor}.question`)}</AppText>
        </View>
        <View role="radiogroup" aria-label={factorName} style={styles.choices}>
          {FACTOR_LEVELS.map(level => (
            <RadioCard
              key={level}
              accessibilityLabel={`${t(`levels.level${level}`)}: ${t(
                `factors.${factor}.level${level}`,
              )}`}
              isSelected={level === selectedLevel}
              onPress={() => wizard.rateFactor(factor, level)}
              heading={
                <Row>
                  <Pill label={t(`levels.level${level}`)} tone={LEVEL_TONES[level]} />
                </Row>
              }
            >
              <AppText>{t(`factors.${factor}.level${level}`)}</AppText>
            </RadioCard>
          ))}
        </View>
        <Footnote>{t('stepHint')}</Footnote>
      </ScrollBody>
      <ActionBar
        secondary={
          stepNumber > 1 ? { label: t('common:back'), onPress: wizard.showPreviousStep } : undefined
        }
        primary={{
          label: t(stepNumber === stepCount ? 'seeResult' : 'common:next'),
          isDisabled: selectedLevel === undefined,
          onPress: wizard.showNextStep,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.xs, marginVertical: spacing.sm },
  title: { marginTop: spacing.sm },
  choices: { gap: spacing.md },
});

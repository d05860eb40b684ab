import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Plan } from '../../../services/records';
import { ItemSummary, Notice, RadioCard } from '../../../shared/components';
import { formatInstant } from '../../../shared/utils/date.utils';
import { spacing } from '../../../theme';
import { formatPlanTitle } from '../../plans';

interface PlanChoiceProps {
  plans: Plan[];
  planId: string | null;
  onChange(planId: string | null): void;
}

export function PlanChoice({ plans, planId, onChange }: PlanChoiceProps): ReactElement {
  const { t } = useTranslation('burns');
  // A selected plan that another device archives leaves "No plan" to choose.
  if (plans.length === 0 && planId === null) {
    return (
      <Notice
        tone="neutral"
        icon="document-text"
        title={t('start.noFinalPlan')}
        message={t('noPlanMessage')}
      />
    );
  }
  const options = [
    ...plans.map(plan => ({
      id: plan.id,
      title: formatPlanTitle(plan),
      subtitle:
        plan.finalizedAt && t('start.finalized', { date: formatInstant(plan.finalizedAt, 'date') }),
    })),
    { id: null, title: t('noPlan'), subtitle: t('noPlanMessage') },
  ];
  return (
    <View role="radiogroup" aria-label={t('plan')} style={styles.options}>
      {options.map(({ id, title, subtitle }) => (
        <RadioCard
          key={id ?? title}
          accessibilityLabel={title}
          accessibilityHint={subtitle ?? undefined}
          isSelected={id === planId}
          onPress={() => onChange(id)}
          heading={<ItemSummary title={title} subtitle={subtitle} />}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});

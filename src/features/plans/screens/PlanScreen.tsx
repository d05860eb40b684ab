import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { DraftOverview } from '../components/DraftOverview';
import { ReadOnlyPlan } from '../components/ReadOnlyPlan';
import { useFocusedPlan } from '../hooks/usePlans';
import { isTemplateKnown } from '../templates';

export function PlanScreen({ route }: ScreenProps<'Plan'>): ReactElement {
  const { t } = useTranslation('plans');
  return (
    <QueryScreen query={useFocusedPlan(route.params.planId)} title={t('defaultTitle')}>
      {plan =>
        plan.status === 'draft' && isTemplateKnown(plan) ? (
          <DraftOverview plan={plan} />
        ) : (
          <ReadOnlyPlan plan={plan} />
        )
      }
    </QueryScreen>
  );
}

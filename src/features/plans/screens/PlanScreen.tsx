import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanRow } from '../../../services/records';
import { QueryScreen } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { DraftOverview } from '../components/DraftOverview';
import { ReadOnlyPlan } from '../components/ReadOnlyPlan';
import { useFocusedPlan } from '../hooks/usePlans';
import { isTemplateKnown } from '../templates';

const PlanContent = memo(({ plan }: { plan: PlanRow }): ReactElement => {
  const isEditable = plan.status === 'draft' && isTemplateKnown(plan);
  return isEditable ? <DraftOverview plan={plan} /> : <ReadOnlyPlan plan={plan} />;
});

export function PlanScreen({ route }: ScreenProps<'Plan'>): ReactElement {
  const { t } = useTranslation('plans');
  return (
    <QueryScreen query={useFocusedPlan(route.params.planId)} title={t('defaultTitle')}>
      {plan => <PlanContent plan={plan} />}
    </QueryScreen>
  );
}

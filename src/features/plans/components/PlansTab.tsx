import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, QueryView, SectionCaption } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { usePlanList, type PlanListItem } from '../hooks/usePlans';
import { PlanCard } from './PlanCard';

interface PlansTabProps {
  unitId: string;
  /** Scrolls with the list, above the plans. */
  header?: ReactNode;
}

const PlanList = memo(
  ({ unitId, header, plans }: PlansTabProps & { plans: PlanListItem[] }): ReactElement => {
    const { t } = useTranslation('plans');
    const navigation = useAppNavigation();
    return (
      <CardList
        items={plans}
        renderItem={plan => <PlanCard plan={plan} />}
        header={
          <>
            {header}
            {plans.length > 0 && <SectionCaption title={t('listTitle')} />}
          </>
        }
        emptyState={{
          icon: 'document-text',
          title: t('empty.title'),
          message: t('empty.message'),
        }}
        createAction={{
          label: t('newPlan'),
          icon: 'add',
          onPress: () => navigation.navigate('PlanCreate', { unitId }),
        }}
      />
    );
  },
);

export function PlansTab({ unitId, header }: PlansTabProps): ReactElement {
  return (
    <QueryView query={usePlanList(unitId)}>
      {plans => <PlanList unitId={unitId} header={header} plans={plans} />}
    </QueryView>
  );
}

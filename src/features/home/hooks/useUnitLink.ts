import { useRecordPrefetch } from '../../../services/records';
import { useAppNavigation, type ScreenLink } from '../../../shared/navigation/routes';
import { createAuditListQuery } from '../../audits';
import { createPlanListQuery } from '../../plans';
import { createUnitQuery } from '../../units';

export function useUnitLink(unitId: string): ScreenLink {
  const navigation = useAppNavigation();
  const prefetchQuery = useRecordPrefetch();
  return {
    onPressIn() {
      prefetchQuery(createUnitQuery(unitId));
      prefetchQuery(createPlanListQuery(unitId));
      prefetchQuery(createAuditListQuery(unitId));
    },
    onPress: () => navigation.navigate('UnitDetail', { unitId }),
  };
}

import type { UseQueryResult } from '@tanstack/react-query';
import {
  findRecord,
  useRecordQuery,
  type PlanRow,
  type RecordQuery,
} from '../../../services/records';
import { countBurnsByPlanDigest, findPlan, listPlans } from '../plans.repository';
import { useFocusedQuery } from './useFocusedQuery';

export type PlanListItem = PlanRow & { burnCount: number };

export function createPlanListQuery(unitId: string): RecordQuery<PlanListItem[]> {
  return {
    queryKey: ['planList', unitId],
    tables: ['plans', 'burns'],
    async read(database) {
      const plans = await listPlans(database, unitId);
      const burnCounts = await countBurnsByPlanDigest(database, unitId);
      return plans.map(plan => ({ ...plan, burnCount: burnCounts.get(plan.digest) ?? 0 }));
    },
  };
}

export function usePlanList(unitId: string): UseQueryResult<PlanListItem[]> {
  return useFocusedQuery(createPlanListQuery(unitId));
}

export function createPlanQuery(planId: string): RecordQuery<PlanRow | null> {
  return {
    queryKey: ['plan', planId],
    tables: ['plans'],
    read: database => findPlan(database, planId),
  };
}

/** The data is null if the plan is missing or deleted. */
export function usePlan(planId: string): UseQueryResult<PlanRow | null> {
  return useRecordQuery(createPlanQuery(planId));
}

export function createStoredPlanQuery(planId: string): RecordQuery<PlanRow | null> {
  return {
    queryKey: ['storedPlan', planId],
    tables: ['plans'],
    read: database => findRecord(database, 'plans', planId),
  };
}

/** Like `usePlan`, but the data may be a deleted plan. */
export function useStoredPlan(planId: string): UseQueryResult<PlanRow | null> {
  return useRecordQuery(createStoredPlanQuery(planId));
}

export function createFocusedPlanQuery(planId: string): RecordQuery<PlanRow | null> {
  return { ...createPlanQuery(planId), queryKey: ['focusedPlan', planId] };
}

/** Like `usePlan`, but current only while its screen is focused. */
export function useFocusedPlan(planId: string): UseQueryResult<PlanRow | null> {
  return useFocusedQuery(createFocusedPlanQuery(planId));
}

import type { UseQueryResult } from '@tanstack/react-query';
import {
  findRecord,
  useRecordQuery,
  type BurnRow,
  type PlanRow,
  type Unit,
  type RecordQuery,
} from '../../../services/records';
import { findPlanByDigest } from '../../plans';
import { listBurns } from '../burns.repository';

export interface LinkedBurn {
  burn: BurnRow;
  unit: Unit;
  /** Null if the burn has no plan, or if its plan is not on this device. */
  plan: PlanRow | null;
}

/** Returns the unit's burns, newest first. */
export function useBurns(unitId: string): UseQueryResult<BurnRow[]> {
  return useRecordQuery({
    queryKey: ['burns', unitId],
    tables: ['burns'],
    read: database => listBurns(database, unitId),
  });
}

export function createBurnQuery(burnId: string): RecordQuery<BurnRow | null> {
  return {
    queryKey: ['burn', burnId],
    tables: ['burns'],
    read: database => findRecord(database, 'burns', burnId),
  };
}

export function useBurn(burnId: string): UseQueryResult<BurnRow | null> {
  return useRecordQuery(createBurnQuery(burnId));
}

/** Returns the burn with its unit as it is now, and the plan whose digest it holds. */
export function useLinkedBurn(burnId: string): UseQueryResult<LinkedBurn | null> {
  return useRecordQuery({
    queryKey: ['linkedBurn', burnId],
    tables: ['burns', 'units', 'plans'],
    async read(database) {
      const burn = await findRecord(database, 'burns', burnId);
      const unit = burn && (await findRecord(database, 'units', burn.unitId));
      if (!burn || !unit) {
        return null;
      }
      const plan = burn.planDigest
        ? await findPlanByDigest(database, unit.id, burn.planDigest)
        : null;
      return { burn, unit, plan };
    },
  });
}

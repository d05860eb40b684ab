import type { AuditRating, Burn, Unit } from '../../services/records';

export interface UnitSummary
  extends Pick<Unit, 'id' | 'name' | 'state' | 'county' | 'acres' | 'clientName'> {
  lastRating: AuditRating | null;
  lastBurnedAt: string | null;
}

export interface OpenBurn extends Pick<Burn, 'id' | 'unitId' | 'startedAt'> {
  unitName: string;
  /** `unlit` is an Active burn whose log shows no fire yet. */
  status: 'unlit' | 'active' | 'mopup';
}

export interface HomeOverview {
  units: UnitSummary[];
  acresBurnedThisYear: number;
}

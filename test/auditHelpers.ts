import { createAudit } from '../src/features/audits/audits.repository';
import { AUDIT_FACTORS } from '../src/features/audits/audits.rules';

/** Returns every factor at `level`, except those in `overrides`. */
export function createFactors(level, overrides = {}) {
  return { ...Object.fromEntries(AUDIT_FACTORS.map(factor => [factor, level])), ...overrides };
}

export function createTestAudit({ store }, unitId, overrides = {}) {
  const input = {
    unitId,
    factors: createFactors(1),
    assessorName: null,
    notes: null,
    ...overrides,
  };
  return store.write(context => createAudit(context, input));
}

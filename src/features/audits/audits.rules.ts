import type { AuditFactors, AuditRating } from '../../services/records';
import { sumNumbers } from '../../shared/utils/number.utils';

export type AuditFactor = keyof AuditFactors;

/** In the order of the wizard's steps. */
export const FACTOR_WEIGHTS: Record<AuditFactor, number> = {
  slope: 1,
  fuelGroup: 1.5,
  ignition: 1,
  containment: 1.5,
  structures: 2,
  neighbors: 1,
  crew: 1,
};

export const AUDIT_FACTORS = Object.keys(FACTOR_WEIGHTS) as AuditFactor[];
export const FACTOR_LEVELS = [1, 2, 3] as const;
const HIGH_LEVEL = 3;

/** The lowest score of each rating. */
export const RATING_MIN_SCORES: Record<AuditRating, number> = { green: 9, yellow: 15, red: 21 };
export const MAX_AUDIT_SCORE = 27;

export function calculateFactorPoints(factors: AuditFactors, factor: AuditFactor): number {
  return FACTOR_WEIGHTS[factor] * factors[factor];
}

export function calculateAuditScore(factors: AuditFactors): number {
  return sumNumbers(AUDIT_FACTORS.map(factor => calculateFactorPoints(factors, factor)));
}

/** True if the score is in the Green band, but High structural exposure forces Yellow. */
export function isRaisedByStructures(factors: AuditFactors): boolean {
  return (
    factors.structures === HIGH_LEVEL && calculateAuditScore(factors) < RATING_MIN_SCORES.yellow
  );
}

export function getAuditRating(factors: AuditFactors): AuditRating {
  const score = calculateAuditScore(factors);
  if (score >= RATING_MIN_SCORES.red) {
    return 'red';
  }
  return score >= RATING_MIN_SCORES.yellow || isRaisedByStructures(factors) ? 'yellow' : 'green';
}

export function getHighFactors(factors: AuditFactors): AuditFactor[] {
  return AUDIT_FACTORS.filter(factor => factors[factor] === HIGH_LEVEL);
}

/** Returns the factors from the largest contribution to the smallest. */
export function sortFactorsByPoints(factors: AuditFactors): AuditFactor[] {
  return [...AUDIT_FACTORS].sort(
    (left, right) => calculateFactorPoints(factors, right) - calculateFactorPoints(factors, left),
  );
}

export function hasAllFactors(factors: Partial<AuditFactors>): factors is AuditFactors {
  return AUDIT_FACTORS.every(factor => factors[factor] !== undefined);
}

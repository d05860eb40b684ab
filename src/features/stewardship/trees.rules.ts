import type { Tree } from '../../services/records';
import { sumNumbers } from '../../shared/utils/number.utils';
import { compareNames, toComparisonKey } from '../../shared/utils/text.utils';

const SQUARE_INCHES_PER_SQUARE_FOOT = 144;

type TreeTally = Pick<Tree, 'species' | 'dbhIn' | 'count' | 'condition'>;

/** `stemCount` and `basalAreaSqFt` include the dead stems. */
export interface TreeTotal {
  stemCount: number;
  deadStemCount: number;
  basalAreaSqFt: number;
}

export interface SpeciesTotal extends TreeTotal {
  species: string;
}

/** Returns the cross-section of all `count` stems at breast height, in square feet. */
export function calculateBasalArea({ dbhIn, count }: Pick<Tree, 'dbhIn' | 'count'>): number {
  return (count * Math.PI * (dbhIn / 2) ** 2) / SQUARE_INCHES_PER_SQUARE_FOOT;
}

export function calculateTreeTotal(trees: TreeTally[]): TreeTotal {
  const deadTrees = trees.filter(tree => tree.condition === 'dead');
  return {
    stemCount: sumNumbers(trees.map(tree => tree.count)),
    deadStemCount: sumNumbers(deadTrees.map(tree => tree.count)),
    basalAreaSqFt: sumNumbers(trees.map(calculateBasalArea)),
  };
}

/**
 * Groups `items` under the first spelling of each species. Case, spaces and hyphens are ignored, so
 * "Eastern redcedar" and "eastern red-cedar" are one species.
 */
export function groupBySpecies<Item extends Pick<Tree, 'species'>>(
  items: Item[],
): Array<{ species: string; items: Item[] }> {
  const groupsByKey = new Map<string, { species: string; items: Item[] }>();
  for (const item of items) {
    const key = toComparisonKey(item.species).replace(/[ -]/g, '');
    const group = groupsByKey.get(key) ?? { species: item.species, items: [] };
    group.items.push(item);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}

/** Returns one total per species, largest basal area first. */
export function calculateSpeciesTotals(trees: TreeTally[]): SpeciesTotal[] {
  return groupBySpecies(trees)
    .map(({ species, items }) => ({ species, ...calculateTreeTotal(items) }))
    .sort(
      (left, right) =>
        right.basalAreaSqFt - left.basalAreaSqFt || compareNames(left.species, right.species),
    );
}

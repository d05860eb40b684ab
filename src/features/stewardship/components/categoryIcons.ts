import type { IconName } from '../../../shared/components';
import type { SpeciesCategory } from '../species.rules';

export const CATEGORY_ICONS: Record<SpeciesCategory, IconName> = {
  plant: 'flower',
  bird: 'binoculars',
  insect: 'bug',
};

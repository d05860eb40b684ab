import { SpeciesEditorScreen } from './screens/SpeciesEditorScreen';
import { TreeEditorScreen } from './screens/TreeEditorScreen';
import { WaterEditorScreen } from './screens/WaterEditorScreen';

export { BackgroundIdentification } from './components/BackgroundIdentification';
export { StewardshipTab } from './components/StewardshipTab';
export { createSpeciesEntry } from './species.repository';
export { getConfirmedConfidence } from './species.rules';
export * from './stewardship.format';
export {
  listSpeciesEntries,
  listTrees,
  listWaterObservations,
  STEWARDSHIP_TABLES,
} from './stewardship.repository';
export { calculateBasalArea, calculateSpeciesTotals, calculateTreeTotal } from './trees.rules';

export const stewardshipScreens = {
  SpeciesEditor: SpeciesEditorScreen,
  TreeEditor: TreeEditorScreen,
  WaterEditor: WaterEditorScreen,
};

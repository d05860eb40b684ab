import { UnitEditorScreen } from './screens/UnitEditorScreen';

export { createUnitQuery, useUnit } from './hooks/useUnit';
export { formatUnitLocation } from './units.format';
export { createUnit, findUnit, listClientUnits } from './units.repository';
export { belongsToClient, createUnitSnapshot, getClientNames, getStateName } from './units.rules';

export const unitScreens = { UnitEditor: UnitEditorScreen };

export { createSpeciesEntry } from './species.repository';
export { getConfirmedConfidence, getSpeciesStatus } from './species.rules';
export * from './stewardship.format';
export { listSpeciesEntries, listTrees, listWaterObservations } from './stewardship.repository';
export { calculateBasalArea, calculateSpeciesTotals, calculateTreeTotal } from './trees.rules';

import { insertPhoto, type ImportedPhoto } from '../../services/photos/importPhoto';
import {
  getRecord,
  insertRecord,
  updateRecord,
  type SpeciesEntry,
  type WriteContext,
} from '../../services/records';
import { applySpeciesEdits, type SpeciesContent, type SpeciesEdits } from './species.rules';

export interface SpeciesEntryInput extends SpeciesEdits {
  /** The file of `fields.photoId`, if that photo has no record yet. */
  importedPhoto?: ImportedPhoto | null;
}

const EMPTY_CONTENT: Omit<SpeciesContent, 'observedAt'> = {
  photoId: null,
  category: null,
  commonName: null,
  scientificName: null,
  nameSource: null,
  aiSuggestions: null,
  confirmed: false,
  lat: null,
  lon: null,
};

export async function createSpeciesEntry(
  context: WriteContext,
  unitId: string,
  input: SpeciesEntryInput,
): Promise<SpeciesEntry> {
  if (input.importedPhoto) {
    await insertPhoto(context, unitId, input.importedPhoto);
  }
  const content = applySpeciesEdits({ ...EMPTY_CONTENT, observedAt: context.now }, input);
  return insertRecord(context, 'speciesEntries', { ...content, unitId });
}

/** Applies `input` to the stored version, and restores the entry if it was deleted meanwhile. */
export async function updateSpeciesEntry(
  context: WriteContext,
  entryId: string,
  input: SpeciesEntryInput,
): Promise<SpeciesEntry> {
  const stored = await getRecord(context.transaction, 'speciesEntries', entryId);
  if (input.importedPhoto) {
    await insertPhoto(context, stored.unitId, input.importedPhoto);
  }
  const content = applySpeciesEdits(stored, input);
  return updateRecord(context, 'speciesEntries', entryId, { ...content, deleted: false });
}

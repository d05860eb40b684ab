import { insertPhoto, type ImportedPhoto } from '../../services/photos/importPhoto';
import {
  findRecord,
  getRecord,
  insertRecord,
  selectVisibleUnits,
  updateRecord,
  type Database,
  type SpeciesEntry,
  type WriteContext,
} from '../../services/records';
import {
  applySpeciesEdits,
  getSpeciesCategory,
  getSpeciesStatus,
  hasSamePhotoAndCategory,
  type Identification,
  type IdentificationRequest,
  type SpeciesContent,
  type SpeciesEdits,
} from './species.rules';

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

/** Returns the request of each "Identify later" entry of the visible units. */
export async function listPendingIdentifications(
  database: Database,
): Promise<Array<{ entryId: string; request: IdentificationRequest }>> {
  const entries = await database
    .selectFrom('speciesEntries')
    .select(['id', 'photoId', 'category'])
    .where('photoId', 'is not', null)
    .$narrowType<{ photoId: string }>()
    .where('aiSuggestions', 'is', null)
    .where('confirmed', '=', false)
    .where('deleted', '=', false)
    .where('unitId', 'in', selectVisibleUnits(database).select('units.id'))
    // An entry that always fails must not always precede the others.
    .orderBy(({ fn }) => fn('random'))
    .execute();
  return entries.map(entry => ({
    entryId: entry.id,
    request: { photoId: entry.photoId, category: getSpeciesCategory(entry) },
  }));
}

/**
 * Stores suggestions that arrived in the background, unless the entry has changed meanwhile.
 *
 * It keeps `updatedAt` and enqueues nothing. A new version would win against an earlier edit that
 * another device has not pushed yet, and would cancel a deletion of the unit. The suggestions sync
 * with the user's next change to the entry, and until then each device requests its own.
 */
export async function storeSuggestionsLocally(
  { transaction, changedTables }: WriteContext,
  entryId: string,
  identification: Identification,
): Promise<void> {
  const entry = await findRecord(transaction, 'speciesEntries', entryId);
  const isPending = entry !== null && getSpeciesStatus(entry) === 'identify_later';
  if (isPending && hasSamePhotoAndCategory(entry, identification)) {
    await transaction
      .updateTable('speciesEntries')
      .set({ aiSuggestions: identification.suggestions })
      .where('id', '=', entryId)
      .execute();
    changedTables.add('speciesEntries');
  }
}

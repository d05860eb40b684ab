import { createSpeciesEntry } from '../src/features/stewardship/species.repository';
import { importPhoto } from '../src/services/photos/importPhoto';
import { insertRecord } from '../src/services/records';
import { FAKE_SUGGESTIONS } from './fakeIdentification';

export function createTestTree({ store }, unitId, overrides = {}) {
  const content = { unitId, species: 'Post oak', dbhIn: 14, count: 3, condition: 'good' };
  return store.write(context =>
    insertRecord(context, 'trees', { ...content, observedAt: context.now, ...overrides }),
  );
}

export function createTestWaterObservation({ store }, unitId, overrides = {}) {
  const content = { unitId, type: 'pond', condition: 'Clear', notes: '', ...overrides };
  return store.write(context =>
    insertRecord(context, 'waterObservations', { observedAt: context.now, ...content }),
  );
}

export function importTestPhoto({ services, clock }) {
  const capturedAt = clock.now().toISOString();
  return importPhoto(services, { uri: 'file:///tmp/a.jpg', capturedAt, captureSource: 'camera' });
}

/**
 * Creates an "Identify later" plant with a photo. `commonName` makes it a typed name, `suggestions`
 * an identified entry, and `hasPhoto: false` omits the photo.
 */
export async function createTestSpeciesEntry(device, unitId, options = {}) {
  const { hasPhoto = true, suggestions, confirmedSuggestion, ...overrides } = options;
  const importedPhoto = hasPhoto ? await importTestPhoto(device) : null;
  const fields = { photoId: importedPhoto?.id ?? null, category: 'plant', ...overrides };
  const identification = suggestions && { ...fields, suggestions };
  const input = { fields, importedPhoto, identification, confirmedSuggestion };
  return device.store.write(context => createSpeciesEntry(context, unitId, input));
}

/** Creates a "Purple coneflower" that was confirmed from a suggestion with confidence 0.87. */
export function createConfirmedSpeciesEntry(device, unitId, overrides = {}) {
  const suggestions = FAKE_SUGGESTIONS.plant;
  const options = { suggestions, confirmedSuggestion: suggestions[0], ...overrides };
  return createTestSpeciesEntry(device, unitId, options);
}

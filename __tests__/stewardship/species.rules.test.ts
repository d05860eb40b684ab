import {
  applySpeciesEdits,
  getConfirmedConfidence,
  getSpeciesStatus,
} from '../../src/features/stewardship/species.rules';
import { FAKE_SUGGESTIONS } from '../../test/fakeIdentification';

const suggestions = FAKE_SUGGESTIONS.plant;
const [coneflower] = suggestions;
const identification = { photoId: 'first-photo', category: 'plant', suggestions };
const unnamedEntry = {
  photoId: 'first-photo',
  category: 'plant',
  commonName: null,
  scientificName: null,
  nameSource: null,
  aiSuggestions: null,
  confirmed: false,
};
const confirmation = { fields: {}, identification, confirmedSuggestion: coneflower };
const confirmedEntry = applySpeciesEdits(unnamedEntry, confirmation);

test.each([
  ['identify_later', {}],
  ['unconfirmed', { photoId: null }],
  ['no_match', { aiSuggestions: [] }],
  ['no_match', { aiSuggestions: [{ confidence: 0.499 }] }],
  ['ready_to_confirm', { aiSuggestions: [{ confidence: 0.5 }] }],
  ['confirmed', { commonName: 'Wiregrass', confirmed: true }],
])('the status is %s for %j', (expectedStatus, overrides) => {
  expect(getSpeciesStatus({ ...unnamedEntry, ...overrides })).toBe(expectedStatus);
});

test('suggestions alone never become the name', () => {
  expect(applySpeciesEdits(unnamedEntry, { fields: {}, identification })).toEqual({
    ...unnamedEntry,
    aiSuggestions: suggestions,
  });
});

test('a confirmed suggestion has its confidence', () => {
  expect(getConfirmedConfidence(confirmedEntry)).toBe(0.87);
});

test('a typed name has no confidence, even if it equals a suggestion', () => {
  const fields = { commonName: coneflower.name };

  expect(
    getConfirmedConfidence(applySpeciesEdits(unnamedEntry, { fields, identification })),
  ).toBeNull();
});

test('editing the point keeps a name suggested', () => {
  const fields = { lat: 30, lon: -84 };

  expect(applySpeciesEdits(confirmedEntry, { fields })).toEqual({ ...confirmedEntry, ...fields });
});

test.each([{ photoId: 'second-photo' }, { photoId: null }, { category: 'bird' }])(
  'the edit %j drops the suggestions and keeps the name as typed',
  fields => {
    expect(applySpeciesEdits(confirmedEntry, { fields, identification })).toMatchObject({
      commonName: coneflower.name,
      nameSource: 'typed',
      aiSuggestions: null,
    });
  },
);

test.each([{ commonName: 'Glade coneflower' }, { scientificName: 'Echinacea simulata' }])(
  'the edit %j makes a suggested name typed',
  fields => {
    expect(applySpeciesEdits(confirmedEntry, { fields }).nameSource).toBe('typed');
  },
);

test('a suggestion for a photo that another device replaced is saved as typed', () => {
  const entry = applySpeciesEdits({ ...unnamedEntry, photoId: 'second-photo' }, confirmation);

  expect(entry).toMatchObject({
    photoId: 'second-photo',
    nameSource: 'typed',
    aiSuggestions: null,
  });
});

test('clearing the name makes the entry ready to confirm again', () => {
  const fields = { commonName: null, scientificName: null };

  expect(getSpeciesStatus(applySpeciesEdits(confirmedEntry, { fields }))).toBe('ready_to_confirm');
});

import type { SpeciesEntry, SpeciesSuggestion } from '../src/services/records';
import type { FakeEndpoint } from './fakeApi';

type Category = NonNullable<SpeciesEntry['category']>;

/** As with the real models, the scores sum to less than 1, so only the first reaches 0.5. */
export const FAKE_SUGGESTIONS: Record<Category, SpeciesSuggestion[]> = {
  plant: [
    { name: 'Purple coneflower', scientificName: 'Echinacea purpurea', confidence: 0.87 },
    {
      name: 'Narrow-leaved coneflower',
      scientificName: 'Echinacea angustifolia',
      confidence: 0.08,
    },
    { name: 'Black-eyed Susan', scientificName: 'Rudbeckia hirta', confidence: 0.02 },
  ],
  bird: [{ name: 'Northern Bobwhite', scientificName: 'Colinus virginianus', confidence: 0.75 }],
  insect: [
    { name: 'Monarch', scientificName: 'Danaus plexippus', confidence: 0.91 },
    { name: 'Viceroy', scientificName: 'Limenitis archippus', confidence: 0.04 },
  ],
};

/** Returns the fixed suggestions of the requested category, whatever the photo shows. */
export function getFakeIdentification(requestJson: string): { suggestions: SpeciesSuggestion[] } {
  const { category = 'plant' } = JSON.parse(requestJson) as { category?: Category };
  return { suggestions: FAKE_SUGGESTIONS[category] };
}

export const handleIdentifyRequest: FakeEndpoint = ({ method, url, data }) =>
  method === 'post' && url === '/identify'
    ? { status: 200, data: getFakeIdentification(data) }
    : null;

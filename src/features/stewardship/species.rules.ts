import type { SpeciesEntry, SpeciesSuggestion } from '../../services/records';

const MIN_CONFIDENCE = 0.5;

export type SpeciesCategory = NonNullable<SpeciesEntry['category']>;
export type SpeciesContent = Omit<SpeciesEntry, 'id' | 'unitId' | 'updatedAt' | 'deleted'>;

export type SpeciesStatus =
  | 'confirmed'
  | 'ready_to_confirm'
  | 'no_match'
  | 'identify_later'
  | 'unconfirmed';

/** Suggestions are valid only for the photo and category of their request. */
export interface IdentificationRequest {
  photoId: string;
  category: SpeciesCategory;
}

export interface Identification extends IdentificationRequest {
  suggestions: SpeciesSuggestion[];
}

export interface SpeciesEdits {
  /** Only the fields that the user changed. */
  fields: Partial<Omit<SpeciesContent, 'aiSuggestions' | 'nameSource' | 'confirmed'>>;
  identification?: Identification | null;
  /** One of `identification.suggestions`. It replaces the names in `fields`. */
  confirmedSuggestion?: SpeciesSuggestion | null;
}

type RequestFields = Pick<SpeciesEntry, 'photoId' | 'category'>;

export function getSpeciesCategory(entry: Pick<SpeciesEntry, 'category'> | null): SpeciesCategory {
  return entry?.category ?? 'plant';
}

export function hasSamePhotoAndCategory(left: RequestFields, right: RequestFields): boolean {
  return left.photoId === right.photoId && getSpeciesCategory(left) === getSpeciesCategory(right);
}

/** Returns the suggestions that reach `MIN_CONFIDENCE`. The record also keeps the others. */
export function getConfidentSuggestions(
  suggestions: SpeciesSuggestion[] | null,
): SpeciesSuggestion[] {
  return suggestions?.filter(({ confidence }) => confidence >= MIN_CONFIDENCE) ?? [];
}

export function getSpeciesStatus(entry: SpeciesContent): SpeciesStatus {
  if (entry.confirmed) {
    return 'confirmed';
  }
  if (entry.photoId === null) {
    return 'unconfirmed';
  }
  if (entry.aiSuggestions === null) {
    return 'identify_later';
  }
  return getConfidentSuggestions(entry.aiSuggestions).length > 0 ? 'ready_to_confirm' : 'no_match';
}

export function findConfirmedSuggestion(entry: SpeciesContent): SpeciesSuggestion | null {
  const suggestion = getConfidentSuggestions(entry.aiSuggestions).find(
    ({ name }) => name === entry.commonName,
  );
  return entry.nameSource === 'suggested' && suggestion ? suggestion : null;
}

/** Returns the confidence, from 0 to 1, of the confirmed suggestion. A typed name has none. */
export function getConfirmedConfidence(entry: SpeciesContent): number | null {
  return findConfirmedSuggestion(entry)?.confidence ?? null;
}

/** A name stays "suggested" only while it, the photo and the category are unchanged. */
function getNameSource(stored: SpeciesContent, edited: SpeciesContent): SpeciesEntry['nameSource'] {
  if (edited.commonName === null) {
    return null;
  }
  const isUnchanged =
    edited.commonName === stored.commonName &&
    edited.scientificName === stored.scientificName &&
    hasSamePhotoAndCategory(stored, edited);
  return isUnchanged ? stored.nameSource : 'typed';
}

/** Applies `edits` to `stored`, and derives the suggestions, the name source and `confirmed`. */
export function applySpeciesEdits(stored: SpeciesContent, edits: SpeciesEdits): SpeciesContent {
  const { fields, identification, confirmedSuggestion } = edits;
  const confirmedNames = confirmedSuggestion && {
    commonName: confirmedSuggestion.name,
    scientificName: confirmedSuggestion.scientificName,
  };
  const edited = { ...stored, ...fields, ...confirmedNames };
  const isCurrent = identification && hasSamePhotoAndCategory(edited, identification);
  const retainedSuggestions = hasSamePhotoAndCategory(stored, edited) ? stored.aiSuggestions : null;
  return {
    ...edited,
    aiSuggestions: isCurrent ? identification.suggestions : retainedSuggestions,
    nameSource: isCurrent && confirmedSuggestion ? 'suggested' : getNameSource(stored, edited),
    confirmed: edited.commonName !== null,
  };
}

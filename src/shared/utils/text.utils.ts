/** With the `u` flag, the surrogate range matches only unpaired surrogates. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

/** Removes U+0000 and unpaired surrogates, which PostgreSQL's jsonb type rejects. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims `text` and replaces each run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns a key that ignores case, accents, apostrophe style and extra whitespace. */
export function toComparisonKey(text: string): string {
  return collapseWhitespace(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(parts: Array<string | null | undefined | false>): string {
  return parts.filter(Boolean).join(' · ');
}

/** Orders names alphabetically, with "Block 2" before "Block 10". */
export const compareNames: (left: string, right: string) => number = new Intl.Collator('en-US', {
  numeric: true,
  sensitivity: 'base',
}).compare;

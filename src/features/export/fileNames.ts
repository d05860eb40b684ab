import { collapseWhitespace } from '../../shared/utils/text.utils';

/** At four bytes each, this leaves 75 of a file name's 255 bytes for the description. */
const MAX_SUBJECT_CODE_POINTS = 45;

/** Path syntax, characters that Windows or a URI reserves, and invisible formatting characters. */
const UNSAFE_CHARACTERS =
  /[^ -~\u00a0-\uffff]|[<>:"/\\|?*%#\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** A leading period hides a file, and a leading hyphen reads as a command-line option. */
const UNSAFE_PREFIX = /^[.\- ]+/;

export type FileNamer = (subject: string, description: string, extension: string) => string;

function sanitizeSubject(subject: string): string {
  const text = collapseWhitespace(subject.normalize('NFC').replace(UNSAFE_CHARACTERS, ' '));
  const codePoints = Array.from(text.replace(UNSAFE_PREFIX, ''));
  return codePoints.slice(0, MAX_SUBJECT_CODE_POINTS).join('').trim();
}

/**
 * Returns a function that builds names such as "North Pasture - Burn plan 2027-01-09.pdf" from a
 * `subject` that a user typed. No two of its names are equal, even if case is ignored.
 */
export function createFileNamer(): FileNamer {
  const useCounts = new Map<string, number>();
  return (subject, description, extension) => {
    const stem = [sanitizeSubject(subject), description].filter(Boolean).join(' - ');
    const key = `${stem}.${extension}`.toLowerCase();
    const useCount = (useCounts.get(key) ?? 0) + 1;
    useCounts.set(key, useCount);
    return useCount === 1 ? `${stem}.${extension}` : `${stem} (${useCount}).${extension}`;
  };
}

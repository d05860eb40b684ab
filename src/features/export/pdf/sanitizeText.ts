const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const OUTSIDE_PRINTABLE_ASCII = /[^\n -~]/gu;
const TAB_REPLACEMENT = '    ';

/** Below this range are control characters. jsPDF encodes nothing above it. */
const MIN_CODE_POINT = 0xa0;
const MAX_CODE_POINT = 0xffff;

/**
 * Returns text that jsPDF prints completely. Unsanitized, it drops a character that the font lacks,
 * and the rest of the line after a tab. An unprintable character becomes "[U+1F525]".
 */
export function sanitizeText(text: string, hasGlyph: (codePoint: number) => boolean): string {
  return text
    .normalize('NFC')
    .replace(LINE_BREAK, '\n')
    .replaceAll('\t', TAB_REPLACEMENT)
    .replace(OUTSIDE_PRINTABLE_ASCII, character => {
      const codePoint = character.codePointAt(0) as number;
      return codePoint >= MIN_CODE_POINT && codePoint <= MAX_CODE_POINT && hasGlyph(codePoint)
        ? character
        : `[U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}]`;
    });
}

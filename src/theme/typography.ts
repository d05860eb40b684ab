import type { TextStyle } from 'react-native';

export const typography = {
  score: { fontSize: 60, lineHeight: 66, fontWeight: '800', letterSpacing: -2 },
  wordmark: { fontSize: 42, lineHeight: 50, fontWeight: '800', letterSpacing: -1.2 },
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3 },
  subheading: { fontSize: 17, lineHeight: 22, fontWeight: '700', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  detailStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 17, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 17, fontWeight: '700' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/**
 * Largest system text scale. `chrome` is for bars that do not scroll and would cover the content.
 * `overlayTitle` keeps the title of a dialog or sheet as large as its body text.
 */
export const maxFontScale = { content: 2, overlayTitle: 1.6, chrome: 1.3 } as const;

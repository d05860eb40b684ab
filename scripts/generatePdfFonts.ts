// jsPDF takes a font as base64 text. Metro, Jest and webpack all import JSON without configuration.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = path.resolve(__dirname, '../src/features/export/pdf/fonts.generated.json');

function readFontBase64(weight: string): string {
  const fontPath = `@expo-google-fonts/ibm-plex-sans/${weight}/IBMPlexSans_${weight}.ttf`;
  return readFileSync(require.resolve(fontPath), 'base64');
}

writeFileSync(
  OUTPUT_PATH,
  JSON.stringify({ normal: readFontBase64('400Regular'), bold: readFontBase64('600SemiBold') }),
);

import interFontUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import iconFontUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

export async function loadFonts(): Promise<void> {
  const fontFaces = [
    new FontFace('Ionicons', `url(${iconFontUrl})`),
    // Inter stands in for the phone's font under a name in react-native-web's system font list.
    new FontFace('Segoe UI', `url(${interFontUrl})`, { weight: '100 900' }),
  ];
  for (const fontFace of fontFaces) {
    document.fonts.add(await fontFace.load());
  }
}

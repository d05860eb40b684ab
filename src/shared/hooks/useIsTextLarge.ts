import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const MIN_WIDTH_FOR_COLUMNS = 300;

/** True if the window, measured in points at the default text size, is narrower than `minWidth`. */
export function useIsNarrowerThan(minWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}

/** True if the system text size is too large, for this window's width, to put text in columns. */
export function useIsTextLarge(): boolean {
  return useIsNarrowerThan(MIN_WIDTH_FOR_COLUMNS);
}

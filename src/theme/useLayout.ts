import { useWindowDimensions } from 'react-native';

interface Layout {
  /** A small phone, or enlarged text: secondary elements move to their own line. */
  isNarrow: boolean;
  /** Very large text: grids lose columns, and decorations give way. */
  hasLargeText: boolean;
}

const NARROW_WIDTH = 350;
const LARGE_TEXT_WIDTH = 300;

/** Classifies the window's width relative to the user's text size. */
export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  return { isNarrow: scaledWidth < NARROW_WIDTH, hasLargeText: scaledWidth < LARGE_TEXT_WIDTH };
}

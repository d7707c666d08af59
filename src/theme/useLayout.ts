import { useWindowDimensions } from 'react-native';

interface Layout {
  /** A small phone, or enlarged text: secondary elements move to their own line. */
  isNarrow: boolean;
  /** Very large text: grids lose columns, and decorations give way. */
  hasLargeText: boolean;
  /** A small phone, or enlarged text: illustrations give way to the main action. */
  isShort: boolean;
}

const NARROW_WIDTH = 350;
const LARGE_TEXT_WIDTH = 300;
const SHORT_HEIGHT = 760;

/** Classifies the window's size relative to the user's text size. */
export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  return {
    isNarrow: scaledWidth < NARROW_WIDTH,
    hasLargeText: scaledWidth < LARGE_TEXT_WIDTH,
    isShort: height / fontScale < SHORT_HEIGHT,
  };
}

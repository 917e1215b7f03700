import { useWindowDimensions } from 'react-native';

import { spacing } from '../../constants/theme';

const NARROW = 360;
const CRAMPED = 290;
const SHORT = 720;
const SIDEWAYS = 500;

/**
 * How much room there is for words. `isNarrow` is a small phone or larger text, and `isCramped` text
 * so large that things must go under each other. `gutter` is the page's margin and `inset` a card's.
 */
export function useRoom() {
  const { width, height, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW;
  return {
    isNarrow,
    isCramped: width / fontScale < CRAMPED,
    isShort: height / fontScale < SHORT,
    isSideways: height < SIDEWAYS && width > height,
    gutter: isNarrow ? spacing.md : spacing.page,
    inset: isNarrow ? spacing.lg : spacing.page,
  };
}

import { useWindowDimensions } from 'react-native';

// Both limits are in points divided by `fontScale`, so enlarged text counts like a smaller window.
const NARROW_WIDTH = 240;
const SHORT_HEIGHT = 560;

interface TextSpace {
  /** A line holds only a few words, so decoration beside text is omitted. */
  isNarrow: boolean;
  /** The window holds only a few lines, so illustrations are omitted. */
  isShort: boolean;
}

export function useTextSpace(): TextSpace {
  const { width, height, fontScale } = useWindowDimensions();
  return { isNarrow: width / fontScale < NARROW_WIDTH, isShort: height / fontScale < SHORT_HEIGHT };
}

import { useWindowDimensions } from 'react-native';

// The screen's width in points, divided by the font scale.
const MIN_SCALED_WIDTH = 260;

/** True when the text size leaves no room for icons or avatars beside whole words. */
export function useIsTextLarge() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}

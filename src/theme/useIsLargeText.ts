import { useWindowDimensions } from 'react-native';

/** Below this screen width, in points at text scale 1, two labelled controls do not fit a row. */
const MIN_ROW_LAYOUT_WIDTH = 300;

/** True when the text size calls for stacked controls and one column. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}

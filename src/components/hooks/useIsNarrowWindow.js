import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/**
 * True if the window is narrower than `minWidth`, scaled by the system font size. Below the default,
 * a row has no width for chips beside its text.
 */
export function useIsNarrowWindow(minWidth = MIN_REGULAR_WIDTH) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}

import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** Whether decorative icons are omitted to fit text. */
export function useIsNarrowScreen() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

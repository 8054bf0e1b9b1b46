import { useVisibleHeight } from "./use-visible-height";

const MIN_REGULAR_HEIGHT = 400;

/** Whether a field and its action need the space of the header. */
export function useIsShortScreen() {
  return useVisibleHeight() < MIN_REGULAR_HEIGHT;
}

import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 800;

/** Returns whether pinned actions must shrink, when `reservedHeight` is not available to them. */
export function useIsShortWindow(reservedHeight = 0): boolean {
  return useWindowDimensions().height - reservedHeight < SHORT_WINDOW_HEIGHT;
}

import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 800;

/** Returns whether pinned actions must shrink to leave room for the status above them. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}

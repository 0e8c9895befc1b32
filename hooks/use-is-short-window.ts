import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 680;

/** True on a small phone, and on a larger one whose text size leaves as little room. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}

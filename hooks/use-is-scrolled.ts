import { useCallback, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';

interface ScrollState {
  isScrolled: boolean;
  onScroll(event: { nativeEvent: NativeScrollEvent }): void;
}

/** Tracks whether a scroll view's content has moved under its header. */
export function useIsScrolled(): ScrollState {
  const [isScrolled, setIsScrolled] = useState(false);
  const onScroll = useCallback<ScrollState['onScroll']>(
    ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
    [],
  );
  return { isScrolled, onScroll };
}

import { useEffect } from 'react';
import { useAnimatedRef, useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

/** Connects one of the board's scroll views to the UI thread. `axis` is `x` or `y`. */
export function useScrollAxis(axis, initialOffset) {
  const ref = useAnimatedRef();
  const offset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => offset.set(event.contentOffset[axis]));

  useEffect(() => {
    if (initialOffset !== undefined) {
      ref.current?.scrollTo({ [axis]: initialOffset, animated: false });
    }
  }, [ref, axis, initialOffset]);

  return { ref, offset, onScroll };
}

import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { clamp } from '../../../lib/schedule/geometry';

import { useBoard } from './boardContext';

/**
 * Stays in view while the board scrolls sideways.
 *
 * @param {{ fromScrollX?: number, maxDistance?: number }} props It follows the scroll position
 *   from `fromScrollX` on, for at most `maxDistance` points.
 */
export function Pinned({ fromScrollX = 0, maxDistance = Infinity, style, ...viewProps }) {
  const { scrollX } = useBoard();
  const pinnedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(scrollX.get() - fromScrollX, 0, Math.max(maxDistance, 0)) }],
  }));
  return <Animated.View style={[style, pinnedStyle]} {...viewProps} />;
}

import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 180;

/** A View that moves up by `distance` points when it mounts. */
export function SlideIn({ distance, style, ...viewProps }) {
  const offset = useSharedValue(distance);
  useEffect(() => offset.set(withTiming(0, { duration: DURATION_MS })), [offset]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}

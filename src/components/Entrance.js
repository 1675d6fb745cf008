import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { TRANSITION_MS } from '../theme/tokens';

const STAGGER_MS = 40;
const RISE_DISTANCE = 12;

/**
 * Fades its children in and up, later for a higher `order`. They take taps from the first frame,
 * and Reanimated skips the motion under Reduce Motion.
 */
export function Entrance({ order = 0, style, children }) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withDelay(order * STAGGER_MS, withTiming(1, { duration: TRANSITION_MS })));
  }, [order, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    // iOS sends no touches to a view that is fully transparent.
    opacity: 0.1 + 0.9 * progress.get(),
    transform: [{ translateY: RISE_DISTANCE * (1 - progress.get()) }],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}

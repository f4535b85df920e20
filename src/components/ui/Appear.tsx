import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { duration, space } from '@/theme';

const RISE = space.sm;

/** Fades its children in as they mount, unless the user has asked for less motion. */
export function Appear({ style, ...props }: ViewProps) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => progress.set(withTiming(1, { duration: duration.calm })), [progress]);
  const arrival = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE }],
  }));
  return <Animated.View {...props} style={[style, arrival]} />;
}

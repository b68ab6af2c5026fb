import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { SHEET_SPRING } from './motion.ts';

/** Returns a style that springs a view from `initialOffsetY` to its position when it mounts. */
export function useSlideInStyle(initialOffsetY: number): AnimatedStyle<ViewStyle> {
  const offsetY = useSharedValue(initialOffsetY);
  useEffect(() => {
    offsetY.set(withSpring(0, SHEET_SPRING));
  }, [offsetY]);
  return useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
}

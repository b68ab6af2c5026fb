import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { PRESS_TIMING, TRANSITION_TIMING } from './motion.ts';
import { DISABLED_OPACITY } from './tokens.ts';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.72;

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress: () => void;
  isDisabled?: boolean;
  /** Set to 1 by controls that have disabled colors of their own. */
  disabledOpacity?: number;
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. It dims and shrinks while pressed, animated on the UI thread. */
export function Touchable({
  onPress,
  role = 'button',
  isDisabled = false,
  disabledOpacity = DISABLED_OPACITY,
  pressedScale = 0.98,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: isDisabled ? disabledOpacity : 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  return (
    <AnimatedPressable
      role={role}
      disabled={isDisabled}
      onPress={() => onPress()}
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, TRANSITION_TIMING))}
      style={[style, feedbackStyle]}
      {...pressableProps}
    />
  );
}

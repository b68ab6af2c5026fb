import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { TRANSITION_TIMING } from './motion.ts';
import { useTheme } from './theme.tsx';
import { type ColorToken, DISABLED_OPACITY, RADII, SHADOWS } from './tokens.ts';

const TRACK_WIDTH = 52;
const TRACK_PADDING = 3;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchProps {
  isOn: boolean;
  activeColor?: ColorToken;
  isDisabled?: boolean;
}

/** Draws a switch. `SwitchRow` supplies the role and the touch target. */
export function Switch({ isOn, activeColor = 'primary', isDisabled }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  const trackColor = isOn ? colors[activeColor] : colors.outline;
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(trackColor, TRANSITION_TIMING),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TRANSITION_TIMING) }],
  }));

  return (
    <Animated.View style={[styles.track, isDisabled && styles.disabled, trackStyle]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onPrimary }, thumbStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: RADII.full },
  disabled: { opacity: DISABLED_OPACITY },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.full,
    boxShadow: SHADOWS.raised,
  },
});

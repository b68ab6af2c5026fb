import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { Easing, useAnimatedProps, withTiming } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';
import { TRANSITION_TIMING } from './motion.ts';
import { useTheme } from './theme.tsx';
import type { ColorToken } from './tokens.ts';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps extends Omit<ViewProps, 'style'> {
  /** The filled share of the ring, from 0 to 1. */
  fraction: number;
  size: number;
  strokeWidth: number;
  color: ColorToken;
  /** The duration of the animation to each new `fraction`. */
  durationMs?: number;
}

/** Displays `children` at its centre. */
export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  color,
  durationMs = TRANSITION_TIMING.duration,
  children,
  ...viewProps
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const dashOffset = circumference * (1 - clamp(fraction, 0, 1));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(dashOffset, { duration: durationMs, easing: Easing.linear }),
  }));

  return (
    <View accessible {...viewProps} style={[styles.frame, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.border} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors[color]}
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

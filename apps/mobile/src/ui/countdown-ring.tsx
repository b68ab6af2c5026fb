import { millisecondsInSecond } from 'date-fns/constants';
import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, withTiming } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZE = 76;
const STROKE_WIDTH = 6;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

interface CountdownRingProps {
  /** The accessible name. */
  label: string;
  /** The ring moves continuously when this updates once a second. */
  remainingMs: number;
  totalMs: number;
}

export function CountdownRing({ label, remainingMs, totalMs }: CountdownRingProps): ReactElement {
  const { colors } = useTheme();
  const dashOffset = CIRCUMFERENCE * (1 - clamp(remainingMs / totalMs, 0, 1));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(dashOffset, {
      duration: millisecondsInSecond,
      easing: Easing.linear,
    }),
  }));

  return (
    <View accessible role="timer" aria-label={label} style={styles.timer}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING_PROPS} stroke={colors.border} />
          <AnimatedCircle
            {...RING_PROPS}
            stroke={colors.bonus}
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Text variant="heading" isTabular>
        {Math.max(0, Math.ceil(remainingMs / millisecondsInSecond))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

import { clamp, sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Column } from './column.tsx';
import { TRANSITION_TIMING } from './motion.ts';
import { Row } from './row.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import { RADII } from './tokens.ts';

interface Segment {
  /** In the unit of `value`. */
  length: number;
  label?: string;
}

interface SegmentedProgressProps {
  /** The accessible name. */
  label: string;
  segments: readonly Segment[];
  /** From 0 to the sum of the segments' lengths. */
  value: number;
}

function sumLengths(segments: readonly Segment[]): number {
  return sumBy(segments, (segment) => segment.length);
}

export function SegmentedProgress({
  label,
  segments,
  value,
}: SegmentedProgressProps): ReactElement {
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={sumLengths(segments)}
      aria-valuenow={Math.round(value)}
      gap="xs"
      align="flex-start"
    >
      {segments.map((segment, index) => {
        const segmentStart = sumLengths(segments.slice(0, index));
        return (
          <Column key={index} flex={segment.length} gap="xs">
            <ProgressBar fraction={clamp((value - segmentStart) / segment.length, 0, 1)} />
            {segment.label !== undefined && (
              <Text variant="caption" color="textSecondary">
                {segment.label}
              </Text>
            )}
          </Column>
        );
      })}
    </Row>
  );
}

function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const { colors } = useTheme();
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(fraction, TRANSITION_TIMING) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: colors.border }]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors.accent }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: RADII.full },
  fill: { flex: 1, transformOrigin: 'left' },
});

import { projectCoordinates } from '@mobility/dev-city-map';
import { LOCATION_REPORT_INTERVAL_MS } from '@mobility/domain';
import type { VehicleMarkerProps } from '@mobility/mobile/src/adapters/map/map-adapter.ts';
import { Illustration } from '@mobility/mobile/src/ui/illustration.tsx';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useMapContext } from './map-context.ts';
import { toViewPixels } from './viewport.ts';

const VEHICLE_WIDTH = 20;
const BOX_SIZE = 40;
/** Lasts until the next report, so that a moving vehicle does not stop between two positions. */
const MOVE_DURATION_MS = LOCATION_REPORT_INTERVAL_MS;
const TURN_DURATION_MS = 700;

/** Returns the signed rotation in [-180, 180] degrees from `fromDegrees` to `toDegrees`. */
function getShortestTurn(fromDegrees: number, toDegrees: number): number {
  const difference = toDegrees - fromDegrees;
  return difference - 360 * Math.round(difference / 360);
}

export function VehicleMarker({ position, heading }: VehicleMarkerProps): ReactElement {
  const { viewport } = useMapContext();
  const { x, y } = projectCoordinates(position);
  const point = useSharedValue({ x, y });
  const rotation = useSharedValue(heading);

  useEffect(() => {
    const current = point.get();
    if (current.x !== x || current.y !== y) {
      point.set(withTiming({ x, y }, { duration: MOVE_DURATION_MS, easing: Easing.linear }));
    }
  }, [point, x, y]);

  useEffect(() => {
    const current = rotation.get();
    rotation.set(
      withTiming(current + getShortestTurn(current, heading), { duration: TURN_DURATION_MS }),
    );
  }, [rotation, heading]);

  const positionStyle = useAnimatedStyle(() => {
    const pixel = toViewPixels(point.get(), viewport.get());
    return {
      transform: [
        { translateX: pixel.x },
        { translateY: pixel.y },
        { rotate: `${rotation.get()}deg` },
      ],
    };
  });
  return (
    <Animated.View testID="vehicle-marker" style={[styles.box, positionStyle]}>
      <Illustration name="vehicleMarker" width={VEHICLE_WIDTH} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    left: -BOX_SIZE / 2,
    top: -BOX_SIZE / 2,
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

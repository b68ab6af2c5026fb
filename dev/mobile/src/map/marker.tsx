import { projectCoordinates } from '@mobility/dev-city-map';
import type { MapMarkerProps } from '@mobility/mobile/src/adapters/map/map-adapter.ts';
import { omit } from 'es-toolkit';
import { type ReactElement, useId, useLayoutEffect } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useMapContext } from './map-context.ts';
import { toViewPixels } from './viewport.ts';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function Marker({
  position,
  anchor = CENTER_ANCHOR,
  zIndex = 0,
  children,
}: MapMarkerProps): ReactElement {
  const id = useId();
  const { viewport, setMarkerPoints } = useMapContext();
  const { x, y } = projectCoordinates(position);

  // Registers with the map, which omits the labels under a marker.
  useLayoutEffect(() => {
    setMarkerPoints((points) => ({ ...points, [id]: { x, y } }));
    return () => setMarkerPoints((points) => omit(points, [id]));
  }, [setMarkerPoints, id, x, y]);

  const positionStyle = useAnimatedStyle(() => {
    const pixel = toViewPixels({ x, y }, viewport.get());
    return { transform: [{ translateX: pixel.x }, { translateY: pixel.y }] };
  });
  const anchorStyle: ViewStyle = {
    transform: [{ translateX: `${-100 * anchor.x}%` }, { translateY: `${-100 * anchor.y}%` }],
  };
  return (
    <Animated.View style={[styles.marker, { zIndex }, positionStyle]}>
      <View style={anchorStyle}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: 0, top: 0 },
});

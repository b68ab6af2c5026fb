import type { MapViewProps } from '@mobility/mobile/src/adapters/map/map-adapter.ts';
import { compact, uniqBy } from 'es-toolkit';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Attribution } from './attribution.tsx';
import { BaseLayer } from './base-layer.tsx';
import { LabelLayer } from './label-layer.tsx';
import type { MapClient } from './map-client.ts';
import { MapContext, type MarkerPointsById, type PolylinesById } from './map-context.ts';
import { MAP_PALETTES } from './map-style.ts';
import { PolylineLayer } from './polyline.tsx';
import { TrafficLayer } from './traffic-layer.tsx';
import { useMapCamera } from './use-map-camera.ts';
import { useMapGesture } from './use-map-gesture.ts';
import { useMapResource } from './use-map-resource.ts';
import { useWheelZoom } from './use-wheel-zoom.ts';
import { formatFrameQuery, getFrame, type Size } from './viewport.ts';

interface MapCanvasProps extends MapViewProps {
  client: MapClient;
  size: Size;
}

export function MapCanvas({ client, size, children, ...props }: MapCanvasProps): ReactElement {
  const { padding, colorScheme, language, isTrafficVisible, isInteractive, onLoadError } = props;
  const palette = MAP_PALETTES[colorScheme];
  const controller = useMapCamera(props, size);
  const gesture = useMapGesture(controller, isInteractive);
  const wheelProps = useWheelZoom(controller, isInteractive);

  const { viewport, target, isSettled } = controller;
  const [polylines, setPolylines] = useState<PolylinesById>({});
  const [markerPoints, setMarkerPoints] = useState<MarkerPointsById>({});
  const context = useMemo(
    () => ({ viewport, isSettled, setPolylines, setMarkerPoints }),
    [viewport, isSettled],
  );

  const frame = getFrame(target, size);
  const frameQuery = formatFrameQuery(frame);
  const scene = useMapResource(client.scenes, `${frameQuery}&language=${language}`);
  const traffic = useMapResource(client.traffic, isTrafficVisible ? frameQuery : null);

  // Once a scene has loaded, the map stays usable and retries failed requests itself.
  const hasFailed = !scene.isLoading && !scene.data;
  const reportLoadError = useEffectEvent(onLoadError);
  useEffect(() => {
    if (hasFailed) {
      reportLoadError();
    }
  }, [hasFailed]);

  // While the camera moves, the previous scene fills the area that the new one does not cover.
  const baseScenes = uniqBy(compact([!isSettled && scene.previousData, scene.data]), (baseScene) =>
    formatFrameQuery(baseScene.frame),
  );
  const isBusy = !isSettled || scene.isLoading || traffic.isLoading;
  const attribution = scene.data?.attribution;

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="map"
        aria-busy={isBusy}
        collapsable={false}
        style={styles.canvas}
        {...wheelProps}
      >
        <MapContext value={context}>
          <View aria-hidden style={styles.layers}>
            {baseScenes.map((baseScene) => (
              <BaseLayer
                key={formatFrameQuery(baseScene.frame)}
                scene={baseScene}
                palette={palette}
              />
            ))}
            {isTrafficVisible && traffic.data && (
              <TrafficLayer traffic={traffic.data} palette={palette} />
            )}
            <PolylineLayer polylines={polylines} frame={frame} />
            {scene.data && (
              <LabelLayer
                scene={scene.data}
                polylines={polylines}
                markerPoints={markerPoints}
                isTrafficVisible={isTrafficVisible}
                palette={palette}
              />
            )}
          </View>
          <View style={styles.layers}>{children}</View>
        </MapContext>
        {attribution ? (
          <Attribution text={attribution} padding={padding} palette={palette} />
        ) : null}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  layers: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

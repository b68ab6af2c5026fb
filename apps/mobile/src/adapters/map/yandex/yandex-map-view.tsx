import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../ui/tokens.ts';
import type { MapViewProps } from '../map-adapter.ts';
import type { Size } from '../resolve-viewport.ts';
import type { MapKit } from './map-kit.ts';
import { useCamera } from './use-camera.ts';
import { useLoadTimeout } from './use-load-timeout.ts';
import { Yamap, type YamapRef } from './yamap.ts';

/** Yandex's terms require a visible logo, and the app's map controls are on the right. */
const LOGO_POSITION = { horizontal: 'left', vertical: 'bottom' } as const;

interface YandexMapViewProps extends MapViewProps {
  mapKit: MapKit;
}

/** Mounts the native map once MapKit is initialized and the size for the first camera is known. */
export function YandexMapView(props: YandexMapViewProps): ReactElement {
  const { mapKit, language, onLoadError } = props;
  const [isInitialized, setIsInitialized] = useState(false);
  const [size, setSize] = useState<Size | null>(null);
  const handleInitialization = useEffectEvent((isSuccessful: boolean) =>
    isSuccessful ? setIsInitialized(true) : onLoadError(),
  );

  useEffect(() => {
    void mapKit.initialize(language).then((isSuccessful) => handleInitialization(isSuccessful));
  }, [language, mapKit]);
  useLoadTimeout(mapKit, onLoadError);

  return (
    <View
      testID="map"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {isInitialized && size && <NativeMap {...props} size={size} />}
    </View>
  );
}

function NativeMap({ mapKit, size, ...props }: YandexMapViewProps & { size: Size }): ReactElement {
  const { padding, colorScheme, isTrafficVisible, isInteractive, children } = props;
  const mapRef = useRef<YamapRef>(null);
  const cameraProps = useCamera(mapRef, props, size);
  const logoPadding = {
    horizontal: PixelRatio.getPixelSizeForLayoutSize(SPACING.sm),
    vertical: PixelRatio.getPixelSizeForLayoutSize(padding.bottom),
  };

  useEffect(() => {
    mapRef.current?.setTrafficVisible(isTrafficVisible);
  }, [isTrafficVisible]);

  return (
    <Yamap
      {...cameraProps}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      nightMode={colorScheme === 'dark'}
      interactiveDisabled={!isInteractive}
      rotateGesturesDisabled
      tiltGesturesDisabled
      logoPosition={LOGO_POSITION}
      logoPadding={logoPadding}
      onMapLoaded={() => mapKit.recordLoadedMap()}
    >
      {children}
    </Yamap>
  );
}

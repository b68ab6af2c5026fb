import { type RefObject, useEffect, useRef, useState } from 'react';
import { PixelRatio } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapViewProps } from '../map-adapter.ts';
import { resolveViewport, type Size } from '../resolve-viewport.ts';
import { type CameraEvent, toYamapPoint, type YamapProps, type YamapRef } from './yamap.ts';

const MOVE_DURATION_SECONDS = 0.5;
const AZIMUTH_DEGREES = 0;
const TILT_DEGREES = 0;

type CameraProps = Pick<
  YamapProps,
  'initialRegion' | 'onCameraPositionChange' | 'onCameraPositionChangeEnd'
>;

/** Moves the map to each new camera and reports the user's gestures. */
export function useCamera(
  mapRef: RefObject<YamapRef | null>,
  { camera, padding, onMoveStart, onMoveEnd }: MapViewProps,
  { width, height }: Size,
): CameraProps {
  const { top, right, bottom, left } = padding;
  const durationSeconds = useReducedMotion() ? 0 : MOVE_DURATION_SECONDS;
  const isGestureActiveRef = useRef(false);
  // A gesture replaces it, so that a later change of padding keeps the point that the user chose.
  const currentCameraRef = useRef(camera);
  // iOS jumps to each new `initialRegion`.
  const [initialRegion] = useState(() => {
    const { center, zoom } = resolveViewport(camera, padding, { width, height });
    return { ...toYamapPoint(center), zoom };
  });

  useEffect(() => {
    currentCameraRef.current = camera;
  }, [camera]);

  useEffect(() => {
    if (isGestureActiveRef.current) {
      return;
    }
    const { center, zoom } = resolveViewport(
      currentCameraRef.current,
      { top, right, bottom, left },
      { width, height },
    );
    mapRef.current?.setCenter(
      toYamapPoint(center),
      zoom,
      AZIMUTH_DEGREES,
      TILT_DEGREES,
      durationSeconds,
    );
  }, [camera, top, right, bottom, left, width, height, durationSeconds, mapRef]);

  function handleMove({ nativeEvent }: CameraEvent): void {
    if (nativeEvent.reason === 'GESTURES' && !isGestureActiveRef.current) {
      isGestureActiveRef.current = true;
      onMoveStart?.();
    }
  }

  function handleMoveEnd({ nativeEvent: { zoom } }: CameraEvent): void {
    if (!isGestureActiveRef.current) {
      return;
    }
    isGestureActiveRef.current = false;
    const focusPoint = {
      x: PixelRatio.getPixelSizeForLayoutSize((width + left - right) / 2),
      y: PixelRatio.getPixelSizeForLayoutSize((height + top - bottom) / 2),
    };
    mapRef.current?.getWorldPoints([focusPoint], ({ worldPoints: [point] }) => {
      if (point) {
        const center = { lat: point.lat, lng: point.lon };
        currentCameraRef.current = { type: 'center', center, zoom };
        onMoveEnd?.(center);
      }
    });
  }

  return {
    initialRegion,
    onCameraPositionChange: handleMove,
    onCameraPositionChangeEnd: handleMoveEnd,
  };
}

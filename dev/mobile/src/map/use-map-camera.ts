import { unprojectPoint } from '@mobility/dev-city-map';
import type { MapCamera, MapViewProps } from '@mobility/mobile/src/adapters/map/map-adapter.ts';
import { isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { resolveCamera } from './resolve-camera.ts';
import { alignViewport, type Size, toViewPixels, type Viewport } from './viewport.ts';

const ANIMATION_DURATION_MS = 450;
const ANIMATION_EASING = Easing.out(Easing.cubic);
/** Beyond these limits the camera jumps, because no loaded scene covers the transition. */
const MAX_ANIMATED_ZOOM_CHANGE = 4;
const MAX_ANIMATED_DISTANCE_PIXELS = 2000;

interface UserMove {
  /** The `camera` prop that the move overrides. A new prop takes over once the move has ended. */
  camera: MapCamera;
  viewport: Viewport;
  isActive: boolean;
}

export interface CameraController {
  /** The displayed viewport, which changes on the UI thread. */
  viewport: SharedValue<Viewport>;
  /** The viewport to load data for: the end of the animation, or a recent one of the gesture. */
  target: Viewport;
  isSettled: boolean;
  startMove: () => void;
  updateMove: (viewport: Viewport) => void;
  endMove: (finalViewport: Viewport) => void;
}

function getDurationMs(from: Viewport, to: Viewport): number {
  const { x, y } = toViewPixels(to, from);
  const isNear =
    Math.abs(to.zoom - from.zoom) <= MAX_ANIMATED_ZOOM_CHANGE &&
    Math.hypot(x - from.focusX, y - from.focusY) <= MAX_ANIMATED_DISTANCE_PIXELS;
  return isNear && !isEqual(from, to) ? ANIMATION_DURATION_MS : 0;
}

function getTarget({ camera, padding }: MapViewProps, size: Size, move: UserMove | null): Viewport {
  const cameraViewport = resolveCamera(camera, padding, size);
  const isOverridden = move !== null && (move.isActive || move.camera === camera);
  const { x, y, zoom } = isOverridden ? move.viewport : cameraViewport;
  return alignViewport({ ...cameraViewport, x, y, zoom });
}

export function useMapCamera(props: MapViewProps, size: Size): CameraController {
  const { camera, onMoveStart, onMoveEnd } = props;
  const [userMove, setUserMove] = useState<UserMove | null>(null);
  const target = getTarget(props, size, userMove);
  const [settledViewport, setSettledViewport] = useState(target);
  const viewport = useSharedValue(target);
  const isUserMoving = userMove?.isActive ?? false;

  const { x, y, zoom, focusX, focusY } = target;
  useEffect(() => {
    if (isUserMoving) {
      return;
    }
    const destination = { x, y, zoom, focusX, focusY };
    const duration = getDurationMs(viewport.get(), destination);
    viewport.set(
      withTiming(destination, { duration, easing: ANIMATION_EASING }, (isFinished) => {
        if (isFinished) {
          scheduleOnRN(setSettledViewport, destination);
        }
      }),
    );
  }, [viewport, isUserMoving, x, y, zoom, focusX, focusY]);

  function updateMove(movedViewport: Viewport): void {
    setUserMove({ camera, viewport: movedViewport, isActive: true });
  }

  function startMove(): void {
    updateMove(viewport.get());
    onMoveStart?.();
  }

  function endMove(finalViewport: Viewport): void {
    setUserMove({ camera, viewport: finalViewport, isActive: false });
    onMoveEnd?.(unprojectPoint(finalViewport));
  }

  const isSettled = !isUserMoving && isEqual(settledViewport, target);
  return { viewport, target, isSettled, startMove, updateMove, endMove };
}

import type { Point } from '@mobility/dev-city-map';
import {
  type ComposedGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { CameraController } from './use-map-camera.ts';
import { panViewport, toViewPixels, type Viewport, zoomViewport } from './viewport.ts';

/** A gesture requests a new scene each time it has moved or zoomed this far. */
const RELOAD_DISTANCE_PIXELS = 64;
const RELOAD_ZOOM_CHANGE = 0.5;
const MIN_FLING_PIXELS_PER_SECOND = 400;
const MAX_FLING_PIXELS_PER_SECOND = 2500;
const FLING_SECONDS = 0.15;
const MAX_TAP_DISTANCE_PIXELS = 20;
const ZERO_VECTOR = { x: 0, y: 0 };

function getFlingOffset(velocity: Point): Point {
  'worklet';
  const speed = Math.hypot(velocity.x, velocity.y);
  if (speed < MIN_FLING_PIXELS_PER_SECOND) {
    return ZERO_VECTOR;
  }
  const seconds = FLING_SECONDS * Math.min(1, MAX_FLING_PIXELS_PER_SECOND / speed);
  return { x: velocity.x * seconds, y: velocity.y * seconds };
}

/** Pans, pinches and double-taps. Overlapping gestures count as one move. */
export function useMapGesture(controller: CameraController, isEnabled: boolean): ComposedGesture {
  const { viewport, target, startMove, updateMove, endMove } = controller;
  const activeGestureCount = useSharedValue(0);
  const reportedViewport = useSharedValue(target);

  function beginGesture(): void {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
    if (activeGestureCount.get() === 1) {
      cancelAnimation(viewport);
      reportedViewport.set(viewport.get());
      scheduleOnRN(startMove);
    }
  }

  function moveViewport(next: Viewport): void {
    'worklet';
    viewport.set(next);
    const reported = reportedViewport.get();
    const { x, y } = toViewPixels(reported, next);
    const hasPanned = Math.hypot(x - next.focusX, y - next.focusY) > RELOAD_DISTANCE_PIXELS;
    if (hasPanned || Math.abs(next.zoom - reported.zoom) > RELOAD_ZOOM_CHANGE) {
      reportedViewport.set(next);
      scheduleOnRN(updateMove, next);
    }
  }

  function endGesture(finalViewport: Viewport): void {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() === 0) {
      scheduleOnRN(endMove, finalViewport);
    }
  }

  const pan = usePanGesture({
    enabled: isEnabled,
    averageTouches: true,
    onActivate: beginGesture,
    onUpdate: ({ changeX, changeY }) => {
      moveViewport(panViewport(viewport.get(), { x: changeX, y: changeY }));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      endGesture(panViewport(viewport.get(), getFlingOffset({ x: velocityX, y: velocityY })));
    },
  });
  const pinch = usePinchGesture({
    enabled: isEnabled,
    onActivate: beginGesture,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      moveViewport(zoomViewport(viewport.get(), Math.log2(scaleChange), { x: focalX, y: focalY }));
    },
    onDeactivate: () => {
      endGesture(viewport.get());
    },
  });
  const doubleTap = useTapGesture({
    enabled: isEnabled,
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE_PIXELS,
    onActivate: ({ x, y }) => {
      beginGesture();
      endGesture(zoomViewport(viewport.get(), 1, { x, y }));
    },
  });
  return useSimultaneousGestures(pan, pinch, doubleTap);
}

import { useEffect, useRef } from 'react';
import type { CameraController } from './use-map-camera.ts';
import { zoomViewport } from './viewport.ts';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 240;
const WHEEL_END_TIMEOUT_MS = 150;

interface WheelEvent {
  deltaY: number;
  clientX: number;
  clientY: number;
  currentTarget: { getBoundingClientRect: () => { left: number; top: number } };
}

interface WheelProps {
  onWheel?: (event: WheelEvent) => void;
}

/** Returns props for a `View`. Only the browser preview emits wheel events. */
export function useWheelZoom(controller: CameraController, isEnabled: boolean): WheelProps {
  const { viewport, startMove, endMove } = controller;
  const endTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(endTimer.current), []);

  function handleWheel({ deltaY, clientX, clientY, currentTarget }: WheelEvent): void {
    if (endTimer.current === undefined) {
      startMove();
    }
    const { left, top } = currentTarget.getBoundingClientRect();
    const pivot = { x: clientX - left, y: clientY - top };
    viewport.set(zoomViewport(viewport.get(), -deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL, pivot));

    clearTimeout(endTimer.current);
    endTimer.current = setTimeout(() => {
      endTimer.current = undefined;
      endMove(viewport.get());
    }, WHEEL_END_TIMEOUT_MS);
  }

  return isEnabled ? { onWheel: handleWheel } : {};
}

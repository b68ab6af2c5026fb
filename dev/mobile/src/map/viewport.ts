import {
  type Frame,
  getPixelsPerMeter,
  MAX_ZOOM,
  MIN_ZOOM,
  type Point,
} from '@mobility/dev-city-map';

/** Frames snap to a grid and to zoom steps, so that similar viewports share a cached scene. */
const FRAME_GRID_PIXELS = 128;
const FRAME_MARGIN_PIXELS = 64;
export const ZOOM_STEPS_PER_LEVEL = 10;

export interface Size {
  width: number;
  height: number;
}

/** The projected point (`x`, `y`) appears at the view's pixel (`focusX`, `focusY`). */
export type Viewport = Record<'x' | 'y' | 'zoom' | 'focusX' | 'focusY', number>;

export function toViewPixels(point: Point, viewport: Viewport): Point {
  'worklet';
  const scale = getPixelsPerMeter(viewport.zoom);
  return {
    x: (point.x - viewport.x) * scale + viewport.focusX,
    y: (point.y - viewport.y) * scale + viewport.focusY,
  };
}

/** Moves the map's content by `offset` pixels. */
export function panViewport(viewport: Viewport, offset: Point): Viewport {
  'worklet';
  const scale = getPixelsPerMeter(viewport.zoom);
  return { ...viewport, x: viewport.x - offset.x / scale, y: viewport.y - offset.y / scale };
}

/** Changes the zoom and keeps the content under the view's pixel `pivot` in position. */
export function zoomViewport(viewport: Viewport, zoomChange: number, pivot: Point): Viewport {
  'worklet';
  const zoom = Math.min(Math.max(viewport.zoom + zoomChange, MIN_ZOOM), MAX_ZOOM);
  const scaleIncrease = 2 ** (zoom - viewport.zoom) - 1;
  return panViewport(
    { ...viewport, zoom },
    {
      x: (viewport.focusX - pivot.x) * scaleIncrease,
      y: (viewport.focusY - pivot.y) * scaleIncrease,
    },
  );
}

/** Aligns the viewport with its frame's pixels, so that a resting map is not resampled. */
export function alignViewport(viewport: Viewport): Viewport {
  const zoom = Math.round(viewport.zoom * ZOOM_STEPS_PER_LEVEL) / ZOOM_STEPS_PER_LEVEL;
  const scale = getPixelsPerMeter(zoom);
  return {
    zoom,
    x: Math.round(viewport.x * scale) / scale,
    y: Math.round(viewport.y * scale) / scale,
    focusX: Math.round(viewport.focusX),
    focusY: Math.round(viewport.focusY),
  };
}

function expandToGrid(start: number, length: number): [start: number, length: number] {
  const firstCell = Math.floor((start - FRAME_MARGIN_PIXELS) / FRAME_GRID_PIXELS);
  const lastCell = Math.ceil((start + length + FRAME_MARGIN_PIXELS) / FRAME_GRID_PIXELS);
  return [firstCell * FRAME_GRID_PIXELS, (lastCell - firstCell) * FRAME_GRID_PIXELS];
}

/** Returns the frame that covers a view of `size`, with a margin for panning. */
export function getFrame({ x, y, zoom, focusX, focusY }: Viewport, size: Size): Frame {
  const scale = getPixelsPerMeter(zoom);
  const [left, width] = expandToGrid(x * scale - focusX, size.width);
  const [top, height] = expandToGrid(y * scale - focusY, size.height);
  return { zoom, left, top, width, height };
}

export function formatFrameQuery({ zoom, left, top, width, height }: Frame): string {
  return `zoom=${zoom}&left=${left}&top=${top}&width=${width}&height=${height}`;
}

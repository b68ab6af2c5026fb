import { formatPathData, type Frame, projectCoordinates } from '@mobility/dev-city-map';
import type { MapPolylineProps } from '@mobility/mobile/src/adapters/map/map-adapter.ts';
import { omit } from 'es-toolkit';
import { type ReactElement, useId, useLayoutEffect } from 'react';
import { Svg } from 'react-native-svg';
import { FrameView } from './frame-view.tsx';
import { LinePath } from './line-path.tsx';
import { type PolylinesById, useMapContext } from './map-context.ts';

const OUTLINE_WIDTH = 1.5;

/** Registers with the map, which draws all outlines below all lines in one `PolylineLayer`. */
export function Polyline({ points, color, width, outlineColor, isDotted }: MapPolylineProps): null {
  const id = useId();
  const { setPolylines } = useMapContext();
  useLayoutEffect(() => {
    setPolylines((polylines) => ({
      ...polylines,
      [id]: { points, color, width, outlineColor, isDotted },
    }));
  }, [setPolylines, id, points, color, width, outlineColor, isDotted]);
  // A separate effect, so that an updated polyline keeps its index in the drawing order.
  useLayoutEffect(
    () => () => setPolylines((polylines) => omit(polylines, [id])),
    [setPolylines, id],
  );
  return null;
}

interface PolylineLayerProps {
  polylines: PolylinesById;
  frame: Frame;
}

export function PolylineLayer({ polylines, frame }: PolylineLayerProps): ReactElement | null {
  const lines = Object.entries(polylines).map(([id, { points, ...style }]) => ({
    id,
    pathData: formatPathData(points.map(projectCoordinates), frame),
    ...style,
  }));
  if (lines.length === 0) {
    return null;
  }
  const outlines = lines.flatMap(({ id, pathData, width, outlineColor: color }) =>
    color ? [{ id: `${id}:outline`, pathData, color, width: width + 2 * OUTLINE_WIDTH }] : [],
  );
  return (
    <FrameView frame={frame} testID="polyline-layer">
      <Svg width={frame.width} height={frame.height}>
        {[...outlines, ...lines].map(({ id, ...pathProps }) => (
          <LinePath key={id} {...pathProps} />
        ))}
      </Svg>
    </FrameView>
  );
}

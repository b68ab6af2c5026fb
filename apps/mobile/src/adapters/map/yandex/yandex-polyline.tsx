import type { ReactElement } from 'react';
import type { MapPolylineProps } from '../map-adapter.ts';
import { Polyline, toYamapPoint, Z_INDEXES } from './yamap.ts';

const OUTLINE_WIDTH = 1.5;

export function YandexPolyline({
  points,
  color,
  width,
  outlineColor,
  isDotted,
}: MapPolylineProps): ReactElement | null {
  if (points.length < 2) {
    return null;
  }
  const dashLength = isDotted ? width : undefined;
  return (
    <Polyline
      points={points.map(toYamapPoint)}
      zIndex={Z_INDEXES.polyline}
      strokeColor={color}
      strokeWidth={width}
      outlineColor={outlineColor}
      outlineWidth={outlineColor ? OUTLINE_WIDTH : 0}
      dashLength={dashLength}
      gapLength={dashLength}
    />
  );
}

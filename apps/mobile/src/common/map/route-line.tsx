import { getRoutePoints, type Route } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import { useTheme } from '../../ui/theme.tsx';

const LINE_WIDTH = 6;

export const CONGESTION_COLORS = {
  low: 'trafficLow',
  medium: 'trafficMedium',
  high: 'trafficHigh',
} as const;

export function RouteLine({
  route,
  hasCongestionColors = false,
}: {
  route: Route;
  hasCongestionColors?: boolean;
}): ReactElement {
  const { map } = useAdapters();
  const { colors } = useTheme();
  const lines = hasCongestionColors
    ? route.segments.map(({ points, congestion }) => ({
        points,
        color: colors[CONGESTION_COLORS[congestion]],
      }))
    : [{ points: getRoutePoints(route), color: colors.accent }];
  return (
    <>
      {lines.map((line, index) => (
        <map.Polyline key={index} {...line} width={LINE_WIDTH} outlineColor={colors.background} />
      ))}
    </>
  );
}

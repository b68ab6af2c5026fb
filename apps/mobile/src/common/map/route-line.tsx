import { type Coordinates, getRoutePoints, type Route } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import { useTheme } from '../../ui/theme.tsx';
import { ConnectorLine } from './connector-line.tsx';

const LINE_WIDTH = 6;

export const CONGESTION_COLORS = {
  low: 'trafficLow',
  medium: 'trafficMedium',
  high: 'trafficHigh',
} as const;

interface RouteLineProps {
  route: Route | null | undefined;
  start?: Coordinates | null;
  end?: Coordinates | null;
  hasCongestionColors?: boolean;
}

/**
 * Draws `route`, which begins and ends on a road, with connectors to the pins at `start` and `end`.
 * Without a route, one connector joins the pins.
 */
export function RouteLine({
  route,
  start,
  end,
  hasCongestionColors = false,
}: RouteLineProps): ReactElement {
  const { map } = useAdapters();
  const { colors } = useTheme();
  if (!route) {
    return <ConnectorLine start={start} end={end} />;
  }

  const routePoints = getRoutePoints(route);
  const lines = hasCongestionColors
    ? route.segments.map(({ points, congestion }) => ({
        points,
        color: colors[CONGESTION_COLORS[congestion]],
      }))
    : [{ points: routePoints, color: colors.accent }];
  return (
    <>
      {lines.map((line, index) => (
        <map.Polyline key={index} {...line} width={LINE_WIDTH} outlineColor={colors.background} />
      ))}
      <ConnectorLine start={start} end={routePoints[0]} />
      <ConnectorLine start={routePoints.at(-1)} end={end} />
    </>
  );
}

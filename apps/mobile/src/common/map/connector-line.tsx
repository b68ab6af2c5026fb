import type { Coordinates } from '@mobility/domain';
import { memo, type ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import { useTheme } from '../../ui/theme.tsx';

const LINE_WIDTH = 3;

interface ConnectorLineProps {
  start?: Coordinates | null;
  end?: Coordinates | null;
}

/** A straight dotted line between two points that no route joins. Renders only if both exist. */
export const ConnectorLine = memo(function ConnectorLine({
  start,
  end,
}: ConnectorLineProps): ReactElement | null {
  const { map } = useAdapters();
  const { colors } = useTheme();
  if (!start || !end) {
    return null;
  }
  return (
    <map.Polyline points={[start, end]} color={colors.textPrimary} width={LINE_WIDTH} isDotted />
  );
});

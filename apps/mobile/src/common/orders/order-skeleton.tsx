import type { ReactElement } from 'react';
import { Column } from '../../ui/column.tsx';
import { ListSkeleton } from '../../ui/list-skeleton.tsx';
import { MapSheet } from '../../ui/map-sheet.tsx';
import { MapTopBar } from '../../ui/map-top-bar.tsx';
import { Skeleton } from '../../ui/skeleton.tsx';
import { useTheme } from '../../ui/theme.tsx';
import { SIZES } from '../../ui/tokens.ts';
import { MapBackButton } from '../map/map-back-button.tsx';

export function OrderSkeleton(): ReactElement {
  const { colors } = useTheme();
  return (
    <Column flex={1} style={{ backgroundColor: colors.mapLand }}>
      <MapTopBar leading={<MapBackButton />} />
      <MapSheet isCollapsible={false} footer={<Skeleton height={SIZES.control} radius="control" />}>
        <Skeleton width="55%" height={28} />
        <Skeleton width="80%" height={16} />
        <Skeleton height={96} radius="control" />
        <ListSkeleton rowCount={2} />
      </MapSheet>
    </Column>
  );
}

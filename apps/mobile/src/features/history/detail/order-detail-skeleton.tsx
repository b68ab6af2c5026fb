import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { ROUTE_PREVIEW_HEIGHT } from '../../../common/map/route-preview.tsx';
import { Column } from '../../../ui/column.tsx';
import { Divider } from '../../../ui/divider.tsx';
import { Row } from '../../../ui/row.tsx';
import { SkeletonGroup } from '../../../ui/skeleton-group.tsx';
import { Skeleton } from '../../../ui/skeleton.tsx';

const FARE_ROW_COUNT = 4;

export function OrderDetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup gap="lg">
      <Skeleton height={ROUTE_PREVIEW_HEIGHT} radius="control" />
      <Column gap="sm">
        <Skeleton width="35%" height={16} />
        <Skeleton width="45%" height={32} />
      </Column>
      <Skeleton width="75%" height={20} />
      <Skeleton width="60%" height={20} />
      <Divider marginY="sm" />
      {range(FARE_ROW_COUNT).map((index) => (
        <Row key={index} justify="space-between">
          <Skeleton width="45%" height={16} />
          <Skeleton width={64} height={16} />
        </Row>
      ))}
    </SkeletonGroup>
  );
}

import type { ReactElement } from 'react';
import { Row } from '../../../ui/row.tsx';
import { SkeletonGroup } from '../../../ui/skeleton-group.tsx';
import { Skeleton } from '../../../ui/skeleton.tsx';
import { SIZES } from '../../../ui/tokens.ts';

const BAR_HEIGHTS = [112, 136, 128, 104, 80, 68, 56];

export function ForecastSkeleton(): ReactElement {
  return (
    <SkeletonGroup gap="md">
      <Skeleton width="70%" height={28} />
      <Skeleton width="85%" height={16} />
      <Row align="flex-end">
        {BAR_HEIGHTS.map((height) => (
          <Skeleton key={height} height={height} />
        ))}
      </Row>
      <Skeleton height={88} radius="control" />
      <Skeleton height={SIZES.control} radius="control" />
    </SkeletonGroup>
  );
}

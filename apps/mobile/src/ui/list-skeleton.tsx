import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Column } from './column.tsx';
import { Row } from './row.tsx';
import { SkeletonGroup } from './skeleton-group.tsx';
import { Skeleton } from './skeleton.tsx';

const LEADING_SHAPES = {
  icon: { width: 40, height: 40, radius: 'full' },
  vehicle: { width: 80, height: 44, radius: 'medium' },
  thumbnail: { width: 72, height: 56, radius: 'medium' },
} as const;

interface ListSkeletonProps {
  rowCount?: number;
  leading?: keyof typeof LEADING_SHAPES;
}

export function ListSkeleton({ rowCount = 4, leading = 'icon' }: ListSkeletonProps): ReactElement {
  return (
    <SkeletonGroup gap={leading === 'vehicle' ? 'md' : 'lg'} paddingY="sm">
      {range(rowCount).map((index) => (
        <Row key={index} gap="md">
          <Skeleton {...LEADING_SHAPES[leading]} />
          <Column flex={1} gap="sm" paddingY="xs">
            <Skeleton width={index % 2 === 0 ? '70%' : '55%'} height={16} />
            <Skeleton width="40%" height={12} />
          </Column>
          <Skeleton width={56} height={16} />
        </Row>
      ))}
    </SkeletonGroup>
  );
}

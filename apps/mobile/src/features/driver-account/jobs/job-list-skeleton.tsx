import type { ReactElement } from 'react';
import { Card } from '../../../ui/card.tsx';
import { Column } from '../../../ui/column.tsx';
import { Divider } from '../../../ui/divider.tsx';
import { Row } from '../../../ui/row.tsx';
import { SkeletonGroup } from '../../../ui/skeleton-group.tsx';
import { Skeleton } from '../../../ui/skeleton.tsx';

function JobCardSkeleton(): ReactElement {
  return (
    <Card gap="lg" paddingY="lg">
      <Row justify="space-between">
        <Column gap="sm">
          <Skeleton width={64} height={22} />
          <Skeleton width={96} height={12} />
        </Column>
        <Skeleton width={88} height={36} />
      </Row>
      <Skeleton width="70%" height={16} />
      <Skeleton width="50%" height={16} />
      <Divider />
      <Skeleton width={128} height={18} />
    </Card>
  );
}

export function JobListSkeleton(): ReactElement {
  return (
    <SkeletonGroup gap="sm" paddingY="lg">
      <Skeleton width={104} height={24} />
      <JobCardSkeleton />
      <JobCardSkeleton />
    </SkeletonGroup>
  );
}

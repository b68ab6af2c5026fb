import type { ReactElement } from 'react';
import { ListSkeleton } from '../../../ui/list-skeleton.tsx';
import { Row } from '../../../ui/row.tsx';
import { Skeleton } from '../../../ui/skeleton.tsx';
import { SIZES } from '../../../ui/tokens.ts';

const OPTION_CARD_HEIGHT = 136;

/** The shape of a form with vehicle cards, fields and rows. */
export function FormSkeleton(): ReactElement {
  return (
    <>
      <Row>
        <Skeleton height={OPTION_CARD_HEIGHT} radius="control" />
        <Skeleton height={OPTION_CARD_HEIGHT} radius="control" />
      </Row>
      <Row>
        <Skeleton height={SIZES.row} radius="control" />
        <Skeleton height={SIZES.row} radius="control" />
      </Row>
      <Skeleton height={SIZES.row} radius="control" />
      <ListSkeleton rowCount={2} />
    </>
  );
}

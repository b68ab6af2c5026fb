import { RIDE_CLASSES, type RideClass, type Supply } from '@mobility/domain';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryErrorState } from '../../../common/lists/query-error-state.tsx';
import { Column } from '../../../ui/column.tsx';
import { ListSkeleton } from '../../../ui/list-skeleton.tsx';
import type { Booking } from '../use-booking.ts';
import { RideClassRow } from './ride-class-row.tsx';

interface RideClassListProps {
  booking: Booking;
  supply: Supply | undefined;
  /** Listed first, so that a preselected class is visible on a small screen. */
  firstClass: RideClass | null;
  onSelect: (rideClass: RideClass) => void;
}

export function RideClassList({
  booking,
  supply,
  firstClass,
  onSelect,
}: RideClassListProps): ReactElement {
  const { t } = useTranslation();
  const { liveEstimate } = booking;
  if (liveEstimate.error) {
    return <QueryErrorState query={liveEstimate} isCompact />;
  }
  if (!liveEstimate.estimate) {
    return <ListSkeleton rowCount={RIDE_CLASSES.length} leading="vehicle" />;
  }

  const options = sortBy(liveEstimate.estimate.options, [
    ({ rideClass }) => (rideClass === firstClass ? 0 : 1),
  ]);
  return (
    <Column role="radiogroup" aria-label={t('common.services.taxi')}>
      {options.map(
        ({ rideClass, ...fareRange }) =>
          rideClass && (
            <RideClassRow
              key={rideClass}
              rideClass={rideClass}
              fareRange={fareRange}
              supply={supply}
              isSelected={rideClass === booking.option?.rideClass}
              onPress={() => onSelect(rideClass)}
            />
          ),
      )}
    </Column>
  );
}

import {
  type FareRange,
  formatFareRange,
  RIDE_CLASS_SEATS,
  type RideClass,
  type Supply,
} from '@mobility/domain';
import { compact } from 'es-toolkit';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Icon } from '../../../ui/icon.tsx';
import { OptionRow } from '../../../ui/option-row.tsx';
import { Row } from '../../../ui/row.tsx';
import { Text } from '../../../ui/text.tsx';

interface RideClassRowProps {
  rideClass: RideClass;
  fareRange: FareRange;
  /** Undefined while it is unknown, and for a scheduled ride. */
  supply: Supply | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function RideClassRow({
  rideClass,
  fareRange,
  supply,
  ...rowProps
}: RideClassRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const seatCount = RIDE_CLASS_SEATS[rideClass];

  function formatAvailability({ pickupMinutesByClass }: Supply): string {
    const pickupMinutes = pickupMinutesByClass[rideClass];
    if (pickupMinutes === undefined) {
      return t(seatCount === null ? 'booking.taxi.noDrivers' : 'booking.taxi.noCars');
    }
    const duration = formatDuration(pickupMinutes);
    return seatCount === null ? t('booking.taxi.driverHirePickup', { duration }) : duration;
  }

  const className = t(`common.rideClasses.${rideClass}`);
  // The full Mongolian name of driver hire does not fit beside the price.
  const title = rideClass === 'driverHire' ? t('booking.taxi.driverHire') : className;
  const price = formatFareRange(fareRange);
  const availability = supply && formatAvailability(supply);
  const seats = seatCount === null ? undefined : t('common.units.seats', { count: seatCount });

  return (
    <OptionRow
      {...rowProps}
      illustration={rideClass}
      title={title}
      subtitle={availability ?? seats ?? t('booking.taxi.yourCar')}
      titleAccessory={
        supply &&
        seatCount !== null && (
          <Row gap="none">
            <Icon icon={User} size={14} color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {seatCount}
            </Text>
          </Row>
        )
      }
      value={price}
      aria-label={compact([className, price, availability, seats]).join(', ')}
    />
  );
}

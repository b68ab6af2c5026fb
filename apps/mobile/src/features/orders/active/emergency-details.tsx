import type { Coordinates, Order } from '@mobility/domain';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectStablePosition } from '../../../common/location/location-slice.ts';
import { Card } from '../../../ui/card.tsx';
import { PlateBadge } from '../../../ui/plate-badge.tsx';
import { Text } from '../../../ui/text.tsx';
import { usePointAddress } from '../../places/use-point-address.ts';
import { formatVehicle } from '../format-vehicle.ts';
import { useDriverPosition } from '../use-driver-position.ts';

/** About 10 m, and short enough to read out. */
const COORDINATE_DECIMALS = 4;

/** The location and the vehicle, which the customer reads out in an emergency call. */
export function EmergencyDetails({ order }: { order: Order }): ReactElement {
  return (
    <>
      <LocationCard order={order} />
      <PlateCard order={order} />
    </>
  );
}

/** Without the location permission, the vehicle or the pickup is the nearest known point. */
function useCustomerLocation(order: Order): {
  source: 'device' | 'vehicle' | 'pickup';
  point: Coordinates | null;
} {
  const devicePosition = useSelector(selectStablePosition);
  const driverPosition = useDriverPosition(order.id);
  if (devicePosition) {
    return { source: 'device', point: devicePosition };
  }
  return driverPosition && order.state === 'in_progress'
    ? { source: 'vehicle', point: driverPosition }
    : { source: 'pickup', point: order.pickup };
}

function LocationCard({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const { source, point } = useCustomerLocation(order);
  const label = usePointAddress(point).address?.label;
  return (
    point && (
      <Card gap="xs">
        <Text variant="caption" color="textSecondary">
          {t(`orders.safety.locations.${source}`)}
        </Text>
        {Boolean(label) && <Text variant="section">{label}</Text>}
        <Text variant="value" isTabular selectable>
          {t('orders.safety.coordinates', {
            latitude: point.lat.toFixed(COORDINATE_DECIMALS),
            longitude: point.lng.toFixed(COORDINATE_DECIMALS),
          })}
        </Text>
      </Card>
    )
  );
}

function PlateCard({ order: { driver, details } }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  // A hired driver drives the customer's car, whose plate is in `details`.
  const isDriverVehicle = details.plate === undefined;
  return (
    driver && (
      <Card gap="sm">
        <Text variant="caption" color="textSecondary">
          {t('orders.safety.vehicle')}
        </Text>
        <PlateBadge plate={details.plate ?? driver.vehicle.plate} />
        <Text variant="value">
          {compact([isDriverVehicle && formatVehicle(t, driver.vehicle), driver.name]).join(' · ')}
        </Text>
      </Card>
    )
  );
}

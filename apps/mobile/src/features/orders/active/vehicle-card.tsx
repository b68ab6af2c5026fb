import { findVehicleColour, type Order, type OrderDriver } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/card.tsx';
import { Column } from '../../../ui/column.tsx';
import { PlateBadge } from '../../../ui/plate-badge.tsx';
import { Row } from '../../../ui/row.tsx';
import { Text } from '../../../ui/text.tsx';
import { VehicleIllustration } from '../../../ui/vehicle-illustration.tsx';
import { formatVehicle } from '../format-vehicle.ts';

interface VehicleCardProps {
  order: Order;
  vehicle: OrderDriver['vehicle'];
}

/** Large while the customer looks for the vehicle, and one row after Start. */
export function VehicleCard({ order, vehicle }: VehicleCardProps): ReactElement {
  const { t } = useTranslation();
  if (order.state === 'in_progress') {
    return (
      <Row gap="md" paddingY="xs">
        <PlateBadge plate={vehicle.plate} />
        <Text variant="bodySmall" numberOfLines={2} flex={1}>
          {formatVehicle(t, vehicle)}
        </Text>
      </Row>
    );
  }
  return (
    <Card>
      <Row>
        <Column flex={3} gap="sm">
          <PlateBadge plate={vehicle.plate} />
          <Text variant="value" numberOfLines={2}>
            {formatVehicle(t, vehicle)}
          </Text>
        </Column>
        <Column flex={2}>
          <VehicleIllustration
            category={vehicle.category}
            colour={findVehicleColour(vehicle.colour)}
          />
        </Column>
      </Row>
    </Card>
  );
}

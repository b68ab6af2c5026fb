import type { Service, Supply } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Column } from '../../ui/column.tsx';
import { Row } from '../../ui/row.tsx';
import { Tile } from '../../ui/tile.tsx';

const TRIP_TILES = [
  { service: 'taxi', illustration: 'standard' },
  { service: 'delivery', illustration: 'parcel' },
] as const;

const FORM_TILES = [
  { service: 'rental', illustration: 'rental' },
  { service: 'freight', illustration: 'truck5' },
  { service: 'service', illustration: 'towing' },
] as const;

interface ServiceGridProps {
  supply: Supply | undefined;
  /** Enables Taxi and Delivery. */
  canBookTrip: boolean;
  isOnline: boolean;
  onSelect: (service: Service) => void;
}

export function ServiceGrid({
  supply,
  canBookTrip,
  isOnline,
  onSelect,
}: ServiceGridProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();

  function formatPickupTime(service: Service): string | undefined {
    const minutes = supply?.pickupMinutesByService[service];
    return minutes === undefined ? undefined : formatDuration(minutes);
  }

  return (
    <Column gap="sm">
      <Row>
        {TRIP_TILES.map(({ service, illustration }) => (
          <Tile
            key={service}
            illustration={illustration}
            title={t(`common.services.${service}`)}
            subtitle={formatPickupTime(service)}
            isDisabled={!canBookTrip}
            onPress={() => onSelect(service)}
          />
        ))}
      </Row>
      <Row>
        {FORM_TILES.map(({ service, illustration }) => (
          <Tile
            key={service}
            size="small"
            illustration={illustration}
            title={t(`common.services.${service}`)}
            isDisabled={!isOnline}
            onPress={() => onSelect(service)}
          />
        ))}
      </Row>
    </Column>
  );
}

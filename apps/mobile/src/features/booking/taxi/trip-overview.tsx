import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { MapBackButton } from '../../../common/map/map-back-button.tsx';
import { mapRetried, selectIsMapAvailable } from '../../../common/map/map-slice.ts';
import { Card } from '../../../ui/card.tsx';
import { Chip } from '../../../ui/chip.tsx';
import { Column } from '../../../ui/column.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { MapTopBar } from '../../../ui/map-top-bar.tsx';
import { RouteStops } from '../../../ui/route-stops.tsx';
import { useTheme } from '../../../ui/theme.tsx';
import type { TripStops } from '../form/use-trip-stops.ts';
import { TaxiMap, type TaxiMapProps } from './taxi-map.tsx';

/** Displays the trip above the sheet: on the map, or as a card while the map is unavailable. */
export function TripOverview({
  stops,
  ...mapProps
}: TaxiMapProps & { stops: TripStops }): ReactElement {
  const { t } = useTranslation();
  const isMapAvailable = useSelector(selectIsMapAvailable);
  if (!isMapAvailable) {
    return <StopList stops={stops} />;
  }

  const { pickup, dropoff } = stops;
  return (
    <>
      <TaxiMap {...mapProps} />
      <MapTopBar
        leading={<MapBackButton />}
        trailing={
          <IconButton
            icon={Pencil}
            label={[t('booking.taxi.changeRoute'), pickup.title, dropoff.title].join(', ')}
            variant="floating"
            onPress={dropoff.onPress}
          />
        }
      />
    </>
  );
}

function StopList({ stops }: { stops: TripStops }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const reloadButton = (
    <Column paddingY="xs">
      <Chip
        icon={MapPinOff}
        tone="plain"
        label={t('device.reloadMap')}
        onPress={() => dispatch(mapRetried())}
      />
    </Column>
  );
  return (
    <Column flex={1} style={{ backgroundColor: colors.mapLand }}>
      <MapTopBar leading={<MapBackButton />} trailing={reloadButton}>
        <Card tone="plain" paddingY="xs">
          <RouteStops {...stops} />
        </Card>
      </MapTopBar>
    </Column>
  );
}

import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { MapBackButton } from '../../../common/map/map-back-button.tsx';
import { selectIsMapAvailable } from '../../../common/map/map-slice.ts';
import { IconButton } from '../../../ui/icon-button.tsx';
import { MapTopBar } from '../../../ui/map-top-bar.tsx';
import type { TripStops } from '../form/use-trip-stops.ts';
import { RouteBar } from './route-bar.tsx';

/** The map's callouts name the stops, so the bar displays them only while the map is unavailable. */
export function TaxiTopBar({ pickup, dropoff }: TripStops): ReactElement {
  const { t } = useTranslation();
  const isMapAvailable = useSelector(selectIsMapAvailable);
  if (!isMapAvailable) {
    return (
      <MapTopBar
        leading={<MapBackButton />}
        center={<RouteBar pickup={pickup} dropoff={dropoff} />}
      />
    );
  }
  return (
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
  );
}

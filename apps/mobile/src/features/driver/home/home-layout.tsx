import { CITY_CENTER } from '@mobility/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectStablePosition } from '../../../common/location/location-slice.ts';
import { selectIsTrafficVisible } from '../../../common/map/map-slice.ts';
import { RecenterButton } from '../../../common/map/recenter-button.tsx';
import { ScreenMap } from '../../../common/map/screen-map.tsx';
import { TrafficToggle } from '../../../common/map/traffic-toggle.tsx';
import { useFollowingCamera } from '../../../common/map/use-following-camera.ts';
import { Column } from '../../../ui/column.tsx';
import { MapSheet } from '../../../ui/map-sheet.tsx';
import { MapTopBar } from '../../../ui/map-top-bar.tsx';
import { MenuButton } from '../../menu/menu-button.tsx';
import { OwnVehicleMarker } from '../own-vehicle-marker.tsx';
import { VehicleHalo } from './vehicle-halo.tsx';

/** The map of Driver home, with `header` and `children` in its sheet. */
export function HomeLayout({
  header,
  children,
}: {
  header: ReactNode;
  children?: ReactNode;
}): ReactElement {
  const center = useSelector(selectStablePosition) ?? CITY_CENTER;
  const isTrafficVisible = useSelector(selectIsTrafficVisible);
  const { camera, startFollowing, stopFollowing } = useFollowingCamera(center);
  const [sheetHeight, setSheetHeight] = useState(0);
  return (
    <Column flex={1}>
      <ScreenMap
        camera={camera}
        sheetHeight={sheetHeight}
        isTrafficVisible={isTrafficVisible}
        onMoveStart={stopFollowing}
      >
        <VehicleHalo />
        <OwnVehicleMarker />
      </ScreenMap>
      <MapTopBar leading={<MenuButton />} trailing={<TrafficToggle />} />
      <MapSheet
        header={header}
        controls={<RecenterButton onPress={startFollowing} />}
        onHeightChange={setSheetHeight}
      >
        {children}
      </MapSheet>
    </Column>
  );
}

import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { mapRetried, selectIsMapAvailable } from '../../common/map/map-slice.ts';
import { selectIsOnline } from '../../state/connection-slice.ts';
import { Banner } from '../../ui/banner.tsx';

/** States whether booking is possible while the network or the map provider is unavailable. */
export function OutageBanner(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isMapAvailable = useSelector(selectIsMapAvailable);
  if (!isOnline) {
    return <Banner icon={WifiOff} message={t('home.offlineMessage')} />;
  }
  if (isMapAvailable) {
    return null;
  }
  return (
    <Banner
      icon={MapPinOff}
      title={t('device.mapUnavailable')}
      message={t('home.mapUnavailableMessage')}
      action={{ label: t('device.reloadMap'), onPress: () => dispatch(mapRetried()) }}
    />
  );
}

import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../ui/icon-button.tsx';
import { selectIsMapAvailable, selectIsTrafficVisible, trafficToggled } from './map-slice.ts';

export function TrafficToggle(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isMapAvailable = useSelector(selectIsMapAvailable);
  const isTrafficVisible = useSelector(selectIsTrafficVisible);
  if (!isMapAvailable) {
    return null;
  }
  return (
    <IconButton
      icon={TrafficCone}
      label={t('device.traffic')}
      variant="floating"
      isSelected={isTrafficVisible}
      onPress={() => dispatch(trafficToggled())}
    />
  );
}

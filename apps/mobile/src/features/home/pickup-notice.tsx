import type { Address } from '@mobility/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import NavigationOff from 'lucide-react-native/icons/navigation-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectLocationPermission } from '../../common/location/location-slice.ts';
import { formatAddress } from '../../i18n/format-address.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Banner } from '../../ui/banner.tsx';
import { Card } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { RouteStops } from '../../ui/route-stops.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';

interface PickupNoticeProps {
  chosenPickup: Address | null;
  isOutsideArea: boolean;
  onClear: () => void;
}

/** Explains why the current location cannot be the pickup, and displays the one chosen instead. */
export function PickupNotice({
  chosenPickup,
  isOutsideArea,
  onClear,
}: PickupNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLocationDenied = useSelector(selectLocationPermission) === 'denied';

  function openPickupSearch(): void {
    navigation.navigate('PlaceSearch', { purpose: { type: 'homePickup' } });
  }

  const action = { label: t('home.choosePickup'), onPress: openPickupSearch };
  const clearButton = (
    <Touchable aria-label={t('home.clearPickup')} hitSlop={SPACING.lg} onPress={onClear}>
      <Icon icon={X} color="textSecondary" />
    </Touchable>
  );
  return (
    <>
      {chosenPickup && (
        <Card tone="accent" paddingY="xs">
          <RouteStops
            pickup={{
              title: formatAddress(t, chosenPickup),
              subtitle: t('common.pickup'),
              trailing: clearButton,
              onPress: openPickupSearch,
            }}
          />
        </Card>
      )}
      {isOutsideArea && (
        <Banner
          tone="warning"
          icon={MapPinOff}
          title={t('home.outsideAreaTitle')}
          message={t('home.outsideAreaMessage')}
          action={action}
        />
      )}
      {isLocationDenied && !chosenPickup && (
        <Banner
          icon={NavigationOff}
          title={t('home.locationDeniedTitle')}
          message={t('home.locationDeniedMessage')}
          action={action}
        />
      )}
    </>
  );
}

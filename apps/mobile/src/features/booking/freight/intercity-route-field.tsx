import type { City } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language.ts';
import { ModalSheet } from '../../../ui/modal-sheet.tsx';
import { useSheet } from '../../../ui/use-sheet.ts';
import { RouteField } from '../form/route-field.tsx';
import type { TripStop } from '../form/use-trip-stops.ts';
import type { Booking } from '../use-booking.ts';
import { CityList } from './city-list.tsx';

interface IntercityRouteFieldProps {
  booking: Booking;
  pickup: TripStop;
  cities: City[];
  city: City | undefined;
  onCityChange: (cityId: string) => void;
}

/** Opens the list of cities on mount, unless one is already chosen. */
export function IntercityRouteField({
  booking,
  pickup,
  cities,
  city,
  onCityChange,
}: IntercityRouteFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const sheet = useSheet({ isInitiallyOpen: city === undefined });
  const title = city?.name[language] ?? t('services.freight.chooseCity');
  const dropoff: TripStop = {
    title,
    isPlaceholder: city === undefined,
    'aria-label': `${t('common.dropoff')}, ${title}`,
    onPress: sheet.open,
  };

  function selectCity(cityId: string): void {
    onCityChange(cityId);
    sheet.close();
  }

  return (
    <>
      <RouteField booking={booking} pickup={pickup} dropoff={dropoff} />
      <ModalSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('services.freight.chooseCity')}
        isFullHeight
      >
        <CityList cities={cities} selectedCityId={city?.id} onSelect={selectCity} />
      </ModalSheet>
    </>
  );
}

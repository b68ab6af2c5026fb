import { findTariff, formatMoney } from '@mobility/domain';
import User from 'lucide-react-native/icons/user';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { Column } from '../../../ui/column.tsx';
import { Divider } from '../../../ui/divider.tsx';
import { SwitchRow } from '../../../ui/switch-row.tsx';
import { BookingFormScreen } from '../form/booking-form-screen.tsx';
import { type CatalogFormProps, CatalogLoader } from '../form/catalog-loader.tsx';
import { LocationField } from '../form/location-field.tsx';
import { NoteField } from '../form/note-field.tsx';
import { useBooking } from '../use-booking.ts';
import { useTrip } from '../use-trip.ts';
import { RentalCategoryPicker } from './rental-category-picker.tsx';
import { RentalPeriodFields } from './rental-period-fields.tsx';
import { useRentalPeriod } from './use-rental-period.ts';

export function RentalBookingScreen({ route }: ScreenProps<'RentalBooking'>): ReactElement {
  return (
    <CatalogLoader service="rental">
      {(catalog) => <RentalForm catalog={catalog} previousOrder={route.params?.previousOrder} />}
    </CatalogLoader>
  );
}

function RentalForm({ catalog, previousOrder }: CatalogFormProps): ReactElement {
  const { t } = useTranslation();
  const previousDetails = previousOrder?.service === 'rental' ? previousOrder.details : undefined;
  const trip = useTrip();
  const period = useRentalPeriod(trip, previousDetails);
  const [category, setCategory] = useState(previousDetails?.category ?? 'car');
  const [withDriver, setWithDriver] = useState(previousDetails?.withDriver ?? false);

  const { pickup, scheduledAt } = trip;
  const details = { category, withDriver, endAt: period.endAt.toISOString() };
  const isComplete = pickup !== null && period.errorCode === null;
  const booking = useBooking({
    request: isComplete ? { service: 'rental', pickup, scheduledAt, details } : null,
    previousOrder,
  });
  const incompleteHint = t(pickup ? 'services.rental.datesHint' : 'booking.hints.pickup');
  const tariff = findTariff(catalog.tariffs, 'rental', category);

  return (
    <BookingFormScreen
      service="rental"
      booking={booking}
      hint={isComplete ? undefined : incompleteHint}
      submitLabel={t('common.actions.book')}
      onSubmit={booking.submitBooking}
    >
      <RentalCategoryPicker tariffs={catalog.tariffs} value={category} onChange={setCategory} />
      <RentalPeriodFields period={period} booking={booking} />
      <Column>
        <Divider />
        <SwitchRow
          icon={User}
          title={t('services.rental.withDriver')}
          subtitle={
            tariff && t('services.rental.perDay', { amount: formatMoney(tariff.driverPerDay) })
          }
          isOn={withDriver}
          onChange={setWithDriver}
        />
        <LocationField
          label={t('services.rental.handoverPoint')}
          pickup={pickup}
          error={booking.getFieldError('pickup')}
        />
      </Column>
      <NoteField booking={booking} />
    </BookingFormScreen>
  );
}

import { findTariff, formatMoney, FREIGHT_SCOPES, getFreightVariant } from '@mobility/domain';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { useDebouncedValue } from '../../../state/use-debounced-value.ts';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { SwitchRow } from '../../../ui/switch-row.tsx';
import { BookingFormScreen } from '../form/booking-form-screen.tsx';
import { type CatalogFormProps, CatalogLoader } from '../form/catalog-loader.tsx';
import { NoteField } from '../form/note-field.tsx';
import { RouteField } from '../form/route-field.tsx';
import { useTripStops } from '../form/use-trip-stops.ts';
import { useBooking } from '../use-booking.ts';
import { useTrip } from '../use-trip.ts';
import { CargoFields } from './cargo-fields.tsx';
import { createFreightRequest } from './create-freight-request.ts';
import { FreightVehiclePicker } from './freight-vehicle-picker.tsx';
import { IntercityRouteField } from './intercity-route-field.tsx';
import { useCargo } from './use-cargo.ts';

/** Avoids one estimate request per typed digit. */
const WEIGHT_DEBOUNCE_MS = 400;

export function FreightBookingScreen({ route }: ScreenProps<'FreightBooking'>): ReactElement {
  return (
    <CatalogLoader service="freight">
      {(catalog) => <FreightForm catalog={catalog} previousOrder={route.params?.previousOrder} />}
    </CatalogLoader>
  );
}

function FreightForm({ catalog, previousOrder }: CatalogFormProps): ReactElement {
  const { t } = useTranslation();
  const previousDetails = previousOrder?.service === 'freight' ? previousOrder.details : undefined;
  const trip = useTrip();
  const stops = useTripStops('freight', trip);
  const cargo = useCargo(previousDetails);
  const [scope, setScope] = useState(previousDetails?.scope ?? 'intraCity');
  const [cityId, setCityId] = useState(previousDetails?.cityId);
  const [withLoaders, setWithLoaders] = useState(previousDetails?.withLoaders ?? false);

  const { form, weightKg, vehicleSize } = cargo;
  const city = catalog.cities.find(({ id }) => id === cityId);
  const inputs = { scope, cityId: city?.id, vehicleSize, weightKg, withLoaders };
  const { request, missingInput } = createFreightRequest(trip, inputs);
  const isTypingWeight = useDebouncedValue(weightKg, WEIGHT_DEBOUNCE_MS) !== weightKg;
  const booking = useBooking({
    request: isTypingWeight ? null : request,
    previousOrder,
    hasTypedText: form.formState.isDirty,
  });
  const submitForm = form.handleSubmit(({ cargoDescription }) =>
    booking.submitBooking({ cargoDescription }, form.setError),
  );
  const tariff = findTariff(catalog.tariffs, 'freight', getFreightVariant(scope, vehicleSize));
  const loaderFee = tariff && formatMoney(tariff.loaderFee * cargo.loadCount);
  const { errors, isSubmitted } = form.formState;
  // The description can be below the visible area, so the footer also reports its error.
  const cargoHintName = isSubmitted && errors.cargoDescription ? 'cargo' : undefined;
  const hintName = errors.weightKg ? 'invalidField' : (missingInput ?? cargoHintName);

  return (
    <BookingFormScreen
      service="freight"
      booking={booking}
      hint={hintName && t(`booking.hints.${hintName}`)}
      submitLabel={t('services.freight.book')}
      onSubmit={() => void submitForm()}
    >
      <SegmentedControl
        label={t('services.freight.scope')}
        options={FREIGHT_SCOPES.map((value) => ({
          value,
          label: t(`common.freightScopes.${value}`),
        }))}
        value={scope}
        onChange={setScope}
      />
      <FreightVehiclePicker cargo={cargo} />
      {scope === 'intercity' ? (
        <IntercityRouteField
          booking={booking}
          pickup={stops.pickup}
          cities={catalog.cities}
          city={city}
          onCityChange={setCityId}
        />
      ) : (
        <RouteField booking={booking} {...stops} />
      )}
      <CargoFields cargo={cargo} trip={trip} booking={booking} />
      <SwitchRow
        icon={Users}
        title={t('services.freight.loaders')}
        subtitle={loaderFee && t('services.freight.loadersHint', { amount: loaderFee })}
        isOn={withLoaders}
        onChange={setWithLoaders}
      />
      <NoteField booking={booking} />
    </BookingFormScreen>
  );
}

import { type Catalog, findTariff, type ServiceType, type Tariff } from '@mobility/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScreenProps, useAppNavigation } from '../../../navigation/routes.ts';
import { Column } from '../../../ui/column.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { BookingFormScreen } from '../form/booking-form-screen.tsx';
import { type CatalogFormProps, CatalogLoader } from '../form/catalog-loader.tsx';
import { FormLayout } from '../form/form-layout.tsx';
import { LocationField } from '../form/location-field.tsx';
import { NoteField } from '../form/note-field.tsx';
import { useBooking } from '../use-booking.ts';
import { useTrip } from '../use-trip.ts';
import { ServiceTypeRow } from './service-type-row.tsx';

export function ServiceBookingScreen({ route }: ScreenProps<'ServiceBooking'>): ReactElement {
  return (
    <CatalogLoader service="service">
      {(catalog) => <ServiceForm catalog={catalog} previousOrder={route.params?.previousOrder} />}
    </CatalogLoader>
  );
}

/** A service type without a tariff cannot be booked. */
function listPricedTypes({ serviceTypes, tariffs }: Catalog): (ServiceType & { tariff: Tariff })[] {
  return serviceTypes.flatMap((serviceType) => {
    const tariff = findTariff(tariffs, 'service', serviceType.id);
    return tariff ? [{ ...serviceType, tariff }] : [];
  });
}

function ServiceForm({ catalog, previousOrder }: CatalogFormProps): ReactElement {
  const { t } = useTranslation();
  const previousDetails = previousOrder?.service === 'service' ? previousOrder.details : undefined;
  const { pickup } = useTrip();
  const [chosenTypeId, setChosenTypeId] = useState(previousDetails?.serviceTypeId);
  const serviceTypes = listPricedTypes(catalog);
  const selectedType = serviceTypes.find(({ id }) => id === chosenTypeId) ?? serviceTypes[0];
  const booking = useBooking({
    request:
      pickup && selectedType
        ? { service: 'service', pickup, details: { serviceTypeId: selectedType.id } }
        : null,
    previousOrder,
  });

  if (!selectedType) {
    return <NoServicesScreen />;
  }
  return (
    <BookingFormScreen
      service="service"
      booking={booking}
      hint={pickup ? undefined : t('booking.hints.pickup')}
      submitLabel={t('services.roadside.book')}
      onSubmit={booking.submitBooking}
    >
      <LocationField
        label={t('services.roadside.location')}
        pickup={pickup}
        error={booking.getFieldError('pickup')}
      />
      <Column role="radiogroup" aria-label={t('services.roadside.type')}>
        {serviceTypes.map((serviceType) => (
          <ServiceTypeRow
            key={serviceType.id}
            serviceType={serviceType}
            tariff={serviceType.tariff}
            isSelected={serviceType === selectedType}
            onPress={() => setChosenTypeId(serviceType.id)}
          />
        ))}
      </Column>
      <NoteField booking={booking} placeholder={t('services.roadside.notePlaceholder')} />
    </BookingFormScreen>
  );
}

function NoServicesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <FormLayout service="service">
      <EmptyState
        illustration="noResults"
        title={t('services.roadside.emptyTitle')}
        message={t('services.roadside.emptyMessage')}
        action={{ label: t('common.actions.close'), onPress: () => navigation.goBack() }}
      />
    </FormLayout>
  );
}

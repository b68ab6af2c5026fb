import { arktypeResolver } from '@hookform/resolvers/arktype';
import {
  COUNTRY_CALLING_CODE,
  formatPhone,
  MAX_NAME_LENGTH,
  recipientSchema,
} from '@mobility/domain';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatPhoneInput } from '../../../i18n/format-phone-input.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { FormTextField } from '../../../ui/form-text-field.tsx';
import { BookingFormScreen } from '../form/booking-form-screen.tsx';
import { NoteField } from '../form/note-field.tsx';
import { RouteField } from '../form/route-field.tsx';
import { ScheduleField } from '../form/schedule-field.tsx';
import { useTripStops } from '../form/use-trip-stops.ts';
import { useBooking } from '../use-booking.ts';
import { useTrip } from '../use-trip.ts';
import { ParcelSizePicker } from './parcel-size-picker.tsx';

export function DeliveryBookingScreen({ route }: ScreenProps<'DeliveryBooking'>): ReactElement {
  const { t } = useTranslation();
  const previousOrder = route.params?.previousOrder;
  const previousDetails = previousOrder?.service === 'delivery' ? previousOrder.details : undefined;
  const trip = useTrip();
  const stops = useTripStops('delivery', trip);
  const [parcelSize, setParcelSize] = useState(previousDetails?.parcelSize ?? 'S');
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: arktypeResolver(recipientSchema),
    mode: 'onTouched',
    defaultValues: {
      recipientName: previousDetails?.recipientName ?? '',
      recipientPhone: formatPhone(previousDetails?.recipientPhone ?? ''),
    },
  });

  const { pickup, dropoff, scheduledAt } = trip;
  const booking = useBooking({
    request: pickup &&
      dropoff && { service: 'delivery', pickup, dropoff, scheduledAt, details: { parcelSize } },
    previousOrder,
    hasTypedText: formState.isDirty,
  });
  const submitForm = handleSubmit((recipient) => booking.submitBooking(recipient, setError));
  const missingStopHint = t(pickup ? 'booking.hints.dropoff' : 'booking.hints.pickup');

  return (
    <BookingFormScreen
      service="delivery"
      booking={booking}
      hint={pickup && dropoff ? undefined : missingStopHint}
      submitLabel={t('services.delivery.book')}
      onSubmit={() => void submitForm()}
    >
      <ParcelSizePicker value={parcelSize} onChange={setParcelSize} />
      <RouteField booking={booking} {...stops} />
      <FormTextField
        control={control}
        name="recipientName"
        label={t('services.delivery.recipientName')}
        errorMessage={t('services.delivery.recipientNameError')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('recipientPhone')}
      />
      <FormTextField
        control={control}
        name="recipientPhone"
        label={t('services.delivery.recipientPhone')}
        errorMessage={t('services.delivery.recipientPhoneError')}
        prefix={COUNTRY_CALLING_CODE}
        formatText={formatPhoneInput}
        inputMode="tel"
      />
      <ScheduleField
        label={t('booking.pickupTime')}
        value={scheduledAt}
        onChange={trip.setScheduledAt}
        error={booking.getFieldError('scheduledAt')}
      />
      <NoteField booking={booking} />
    </BookingFormScreen>
  );
}

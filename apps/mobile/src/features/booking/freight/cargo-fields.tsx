import { FREIGHT_CAPACITIES_KG, MAX_NOTE_LENGTH, MAX_WEIGHT_KG } from '@mobility/domain';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Banner } from '../../../ui/banner.tsx';
import { FormTextField } from '../../../ui/form-text-field.tsx';
import { Row } from '../../../ui/row.tsx';
import { ScheduleField } from '../form/schedule-field.tsx';
import type { Booking } from '../use-booking.ts';
import type { Trip } from '../use-trip.ts';
import type { Cargo } from './use-cargo.ts';

interface CargoFieldsProps {
  cargo: Cargo;
  trip: Trip;
  booking: Booking;
}

/** When the cargo is collected, what it weighs and what it is. */
export function CargoFields({ cargo, trip, booking }: CargoFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  const { form, loadCount } = cargo;
  return (
    <>
      <Row align="flex-start">
        <ScheduleField
          label={t('booking.pickupTime')}
          value={trip.scheduledAt}
          onChange={trip.setScheduledAt}
          error={booking.getFieldError('scheduledAt')}
          flex={1}
        />
        <FormTextField
          control={form.control}
          name="weightKg"
          label={t('services.freight.weight')}
          errorMessage={t('services.freight.weightError', {
            maxWeight: formatWeight(MAX_WEIGHT_KG),
          })}
          suffix={t('services.freight.weightUnit')}
          inputMode="numeric"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('cargoDescription')}
          flex={1}
        />
      </Row>
      {loadCount > 1 && (
        <Banner
          icon={Repeat}
          title={t('services.freight.loadsTitle', { loadCount })}
          message={t('services.freight.loadsMessage', {
            capacity: formatWeight(FREIGHT_CAPACITIES_KG.truck5),
          })}
        />
      )}
      <FormTextField
        control={form.control}
        name="cargoDescription"
        label={t('services.freight.cargo')}
        placeholder={t('services.freight.cargoPlaceholder')}
        errorMessage={t('services.freight.cargoError')}
        maxLength={MAX_NOTE_LENGTH}
      />
    </>
  );
}

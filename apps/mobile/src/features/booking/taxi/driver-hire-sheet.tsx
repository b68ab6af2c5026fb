import { formatFareRange, TRANSMISSIONS } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatPayment } from '../../../common/orders/order-labels.ts';
import { AmountRow } from '../../../ui/amount-row.tsx';
import { ModalSheet } from '../../../ui/modal-sheet.tsx';
import { PlateField } from '../../../ui/plate-field.tsx';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { BookButton } from '../form/book-button.tsx';
import type { Booking } from '../use-booking.ts';
import type { CustomerCarForm } from './use-customer-car-form.ts';

interface DriverHireSheetProps {
  isOpen: boolean;
  onClose: () => void;
  form: CustomerCarForm;
  booking: Booking;
}

/** Takes the customer's car and books the driver. */
export function DriverHireSheet({
  form,
  booking,
  ...sheetProps
}: DriverHireSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, handleSubmit, setError } = form;
  const { field: transmissionField } = useController({ control, name: 'transmission' });
  const submitForm = handleSubmit((car) => booking.submitBooking(car, setError));

  return (
    <ModalSheet
      {...sheetProps}
      title={t('booking.driverHire.title')}
      subtitle={t('booking.driverHire.subtitle')}
      footer={
        <>
          {booking.option && (
            <AmountRow
              label={formatPayment(t, booking.payment)}
              value={formatFareRange(booking.option)}
            />
          )}
          <BookButton
            booking={booking}
            label={t('booking.driverHire.book')}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <PlateField
        control={control}
        name="plate"
        confirmationHint={t('booking.driverHire.plateConfirmation')}
        autoFocus={getValues('plate') === ''}
      />
      <SegmentedControl
        label={t('booking.driverHire.transmission')}
        options={TRANSMISSIONS.map((value) => ({
          value,
          label: t(`common.transmissions.${value}`),
        }))}
        value={transmissionField.value}
        onChange={transmissionField.onChange}
      />
    </ModalSheet>
  );
}

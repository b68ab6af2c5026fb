import { MINUTE_MS, type RideClass } from '@mobility/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useServerTime } from '../../../state/use-server-time.ts';
import { Button } from '../../../ui/button.tsx';
import { Column } from '../../../ui/column.tsx';
import { Row } from '../../../ui/row.tsx';
import { useSheet } from '../../../ui/use-sheet.ts';
import { BookButton } from '../form/book-button.tsx';
import { Notice } from '../form/notice.tsx';
import { PaymentPicker } from '../form/payment-picker.tsx';
import { PriceNotices } from '../form/price-notices.tsx';
import type { Booking } from '../use-booking.ts';
import { DriverHireSheet } from './driver-hire-sheet.tsx';
import { NoteButton } from './note-button.tsx';
import type { CustomerCarForm } from './use-customer-car-form.ts';

interface TaxiFooterProps {
  booking: Booking;
  rideClass: RideClass;
  carForm: CustomerCarForm;
  scheduledAt: string | null;
  onEditTime: () => void;
}

export function TaxiFooter({
  booking,
  rideClass,
  carForm,
  scheduledAt,
  onEditTime,
}: TaxiFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormatters();
  const now = useServerTime(MINUTE_MS);
  const carSheet = useSheet();
  const bookLabel = t(scheduledAt ? 'booking.taxi.schedule' : 'booking.taxi.book', {
    rideClass: t(`common.rideClasses.${rideClass}`),
  });
  const isCarKnown = Boolean(carForm.formState.defaultValues?.plate);
  const carLabel = t(isCarKnown ? 'booking.driverHire.confirmCar' : 'booking.driverHire.addCar');
  const primaryAction =
    rideClass === 'driverHire'
      ? { label: carLabel, onPress: carSheet.open }
      : { label: bookLabel, onPress: booking.submitBooking };

  return (
    <Column>
      <Column gap="xs">
        {scheduledAt !== null && (
          <Notice
            icon={CalendarClock}
            color="accent"
            message={`${t('booking.pickupTime')}: ${formatDateTime(scheduledAt, now)}`}
          />
        )}
        <PriceNotices booking={booking} />
      </Column>
      <Row justify="space-between">
        <PaymentPicker value={booking.payment} onChange={booking.setPayment} />
        <NoteButton booking={booking} />
      </Row>
      <Row align="stretch">
        <Button
          variant="secondary"
          icon={Clock}
          label={scheduledAt ? formatTime(scheduledAt) : t('calendar.now')}
          onPress={onEditTime}
        />
        <BookButton booking={booking} flex={1} {...primaryAction} />
      </Row>
      <DriverHireSheet
        isOpen={carSheet.isOpen}
        onClose={carSheet.close}
        form={carForm}
        booking={booking}
      />
    </Column>
  );
}

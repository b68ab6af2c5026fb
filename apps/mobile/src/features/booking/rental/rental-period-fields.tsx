import { MAX_RENTAL_MS } from '@mobility/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { ChipRow } from '../../../ui/chip-row.tsx';
import { Chip } from '../../../ui/chip.tsx';
import { Column } from '../../../ui/column.tsx';
import { DateTimeSheet } from '../../../ui/date-time-sheet.tsx';
import { FieldError } from '../../../ui/field-error.tsx';
import { Row } from '../../../ui/row.tsx';
import { SelectField } from '../../../ui/select-field.tsx';
import { useSheet } from '../../../ui/use-sheet.ts';
import { ScheduleField } from '../form/schedule-field.tsx';
import type { Booking } from '../use-booking.ts';
import type { RentalPeriod } from './use-rental-period.ts';

const DURATIONS = [
  { name: 'fourHours', hours: 4 },
  { name: 'oneDay', hours: 24 },
  { name: 'threeDays', hours: 72 },
  { name: 'oneWeek', hours: 168 },
] as const;

interface RentalPeriodFieldsProps {
  period: RentalPeriod;
  booking: Booking;
}

export function RentalPeriodFields({ period, booking }: RentalPeriodFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const endSheet = useSheet();
  const { now, startAt, endAt, errorCode } = period;
  const startError = booking.getFieldError('scheduledAt');
  const endError = errorCode ? t(`errors.${errorCode}`) : booking.getFieldError('details.endAt');

  return (
    <Column gap="sm">
      <Row align="stretch">
        <ScheduleField
          label={t('services.rental.start')}
          value={period.scheduledAt}
          onChange={period.changeStart}
          isInvalid={startError !== undefined}
          flex={1}
        />
        <SelectField
          label={t('services.rental.end')}
          value={formatDateTime(endAt, now)}
          onPress={endSheet.open}
          isInvalid={endError !== undefined}
          flex={1}
        />
      </Row>
      <FieldError message={startError ?? endError} />
      <ChipRow>
        {DURATIONS.map(({ name, hours }) => (
          <Chip
            key={name}
            label={t(`services.rental.durations.${name}`)}
            isSelected={hours === period.billedHours}
            onPress={() => period.changeDuration(hours)}
          />
        ))}
      </ChipRow>
      <DateTimeSheet
        isOpen={endSheet.isOpen}
        onClose={endSheet.close}
        title={t('services.rental.end')}
        value={endAt}
        min={now}
        max={addMilliseconds(startAt, MAX_RENTAL_MS)}
        now={now}
        onChange={period.changeEnd}
      />
    </Column>
  );
}

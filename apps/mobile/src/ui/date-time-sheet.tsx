import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/use-formatters.ts';
import { Button } from './button.tsx';
import { DayPicker } from './day-picker.tsx';
import { HourPicker } from './hour-picker.tsx';
import { MinutePicker } from './minute-picker.tsx';
import { ModalSheet } from './modal-sheet.tsx';
import { Row } from './row.tsx';
import { clampToSlot, createSlotRange, listTimeOptions } from './time-slots.ts';

interface DateTimeSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Null preselects the earliest time. */
  value: Date | null;
  min: Date;
  max: Date;
  /** Determines which day is named "Today". */
  now: Date;
  /** Receives a time between `min` and `max` in 10-minute steps, followed by `onClose`. */
  onChange: (value: Date) => void;
  /** Adds a "Now" button. Followed by `onClose`. */
  onSelectNow?: () => void;
}

/** Picks a day, an hour and a minute in Ulaanbaatar time, in any device time zone. */
export function DateTimeSheet({
  isOpen,
  onClose,
  title,
  value,
  min,
  max,
  now,
  onChange,
  onSelectNow,
}: DateTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [draftTime, setDraftTime] = useState<number | null>(null);
  if (!isOpen && draftTime !== null) {
    setDraftTime(null);
  }

  const slotRange = createSlotRange(min, max);
  const selectedTime = clampToSlot(draftTime ?? (value ?? min).getTime(), slotRange);
  const { days, hours, minutes } = listTimeOptions(selectedTime, slotRange);

  function confirmSelection(): void {
    onChange(new Date(selectedTime));
    onClose();
  }

  function selectNow(): void {
    onSelectNow?.();
    onClose();
  }

  return (
    <ModalSheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      subtitle={`${formatDateTime(selectedTime, now)} · ${t('calendar.cityTimeZone')}`}
      footer={
        <Row>
          {onSelectNow && (
            <Button label={t('calendar.now')} variant="secondary" flex={1} onPress={selectNow} />
          )}
          <Button label={t('common.actions.confirm')} flex={2} onPress={confirmSelection} />
        </Row>
      }
    >
      <DayPicker options={days} now={now} onSelect={setDraftTime} />
      <HourPicker options={hours} onSelect={setDraftTime} />
      <MinutePicker options={minutes} onSelect={setDraftTime} />
    </ModalSheet>
  );
}

import { DAY_MS, getCityDate, getCityDayStart, HOUR_MS, MINUTE_MS } from '@mobility/domain';
import { clamp, range } from 'es-toolkit';

// All times in this module are epoch milliseconds.

const SLOT_MS = 10 * MINUTE_MS;

/** The first and the last selectable time. */
interface SlotRange {
  firstSlot: number;
  lastSlot: number;
}

/** A day, an hour or a slot. */
export interface TimeOption {
  startTime: number;
  /** The selection after choosing this option. It keeps the smaller units where they fit. */
  targetTime: number;
  isSelected: boolean;
  isDisabled: boolean;
}

function roundUpToSlot(time: number): number {
  return Math.ceil(time / SLOT_MS) * SLOT_MS;
}

function getDayStart(time: number): number {
  return getCityDayStart(getCityDate(time)).getTime();
}

export function createSlotRange(min: Date, max: Date): SlotRange {
  return {
    firstSlot: roundUpToSlot(min.getTime()),
    lastSlot: Math.floor(max.getTime() / SLOT_MS) * SLOT_MS,
  };
}

export function clampToSlot(time: number, { firstSlot, lastSlot }: SlotRange): number {
  return clamp(roundUpToSlot(time), firstSlot, lastSlot);
}

/** Returns the days of `slotRange`, the hours of the selected day and the slots of its hour. */
export function listTimeOptions(
  selectedTime: number,
  slotRange: SlotRange,
): Record<'days' | 'hours' | 'minutes', TimeOption[]> {
  const { firstSlot, lastSlot } = slotRange;
  const dayStart = getDayStart(selectedTime);
  const timeOfDayMs = selectedTime - dayStart;
  const hourStart = selectedTime - (timeOfDayMs % HOUR_MS);

  function listOptions(fromTime: number, untilTime: number, unitMs: number): TimeOption[] {
    const offsetMs = timeOfDayMs % unitMs;
    return range(fromTime, untilTime, unitMs).map((startTime) => ({
      startTime,
      targetTime: clampToSlot(startTime + offsetMs, slotRange),
      isSelected: startTime + offsetMs === selectedTime,
      isDisabled: startTime + unitMs <= firstSlot || startTime > lastSlot,
    }));
  }

  return {
    days: listOptions(getDayStart(firstSlot), getDayStart(lastSlot) + DAY_MS, DAY_MS),
    hours: listOptions(dayStart, dayStart + DAY_MS, HOUR_MS),
    minutes: listOptions(hourStart, hourStart + HOUR_MS, SLOT_MS),
  };
}

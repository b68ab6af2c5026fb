import {
  findVehicleColour,
  getCityDate,
  STALE_POSITION_MS,
  toCityTime,
  type VehicleCategory,
  type VehicleColour,
} from '@mobility/domain';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { format } from 'date-fns/format';
import { compact, round } from 'es-toolkit';
import type { OrderWithParties } from '../orders/present-order.ts';
import type { TripProgress } from './get-trip-progress.ts';
import type { PageText } from './page-texts.ts';

/** All that the public page learns about an order, apart from its map. */
interface SharedTrip {
  state: string;
  isOpen: boolean;
  title: string;
  subtitle: string;
  time: { label: string; clockTime: string; date: string | null } | null;
  completedFraction: number | null;
  positionAge: string | null;
  vehicle: {
    plate: string;
    description: string;
    category: VehicleCategory;
    colour?: VehicleColour;
  } | null;
  stops: { kind: 'pickup' | 'dropoff'; label: string }[];
}

interface TripSnapshot extends TripProgress {
  order: OrderWithParties;
  now: Date;
}

function formatDuration(seconds: number, text: PageText): string {
  const totalMinutes = Math.max(1, Math.round(seconds / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return compact([
    hours > 0 && `${hours} ${text.hourUnit}`,
    minutes > 0 && `${minutes} ${text.minuteUnit}`,
  ]).join(' ');
}

function formatTitle({ order, remainingRoute }: TripSnapshot, text: PageText): string {
  if (!remainingRoute) {
    return text.states[order.state];
  }
  const duration = formatDuration(remainingRoute.durationSeconds, text);
  return order.state === 'accepted'
    ? text.formatPickupIn(duration)
    : text.formatArrivalIn(duration);
}

function formatSubtitle({ order, remainingRoute }: TripSnapshot, text: PageText): string {
  const service = text.services[order.service];
  const distanceKm = remainingRoute ? remainingRoute.distanceMeters / 1000 : order.distanceKm;
  return distanceKm === 0 ? service : `${service} · ${round(distanceKm, 1)} ${text.kilometerUnit}`;
}

function formatTime(label: string, time: Date, now: Date): SharedTrip['time'] {
  const cityTime = toCityTime(time);
  const isToday = getCityDate(time) === getCityDate(now);
  const date = isToday ? null : format(cityTime, 'yyyy.MM.dd');
  return { label, clockTime: format(cityTime, 'HH:mm'), date };
}

function presentTime(
  { order, remainingRoute, now }: TripSnapshot,
  { timeLabels }: PageText,
): SharedTrip['time'] {
  if (order.endedAt) {
    return formatTime(timeLabels.end, order.endedAt, now);
  }
  if (remainingRoute) {
    const label = order.state === 'accepted' ? timeLabels.pickup : timeLabels.arrival;
    return formatTime(label, addSeconds(now, remainingRoute.durationSeconds), now);
  }
  if (order.scheduledAt && !order.startedAt) {
    return formatTime(timeLabels.start, order.scheduledAt, now);
  }
  return null;
}

function presentPositionAge({ position, now }: TripSnapshot, text: PageText): string | null {
  const ageMs = position ? differenceInMilliseconds(now, position.recordedAt) : 0;
  if (ageMs <= STALE_POSITION_MS) {
    return null;
  }
  return text.formatPositionAge(formatDuration(ageMs / 1000, text));
}

function presentVehicle(order: OrderWithParties, text: PageText): SharedTrip['vehicle'] {
  if (!order.driver) {
    return null;
  }
  // A hired driver drives the customer's car.
  if (order.bookingDetails.plate) {
    return { plate: order.bookingDetails.plate, description: text.customerCar, category: 'car' };
  }
  const { plate, model, colour, category } = order.driver.vehicle;
  const knownColour = findVehicleColour(colour);
  const colourName = knownColour ? text.colours[knownColour] : colour;
  return { plate, description: `${colourName} ${model}`, category, colour: knownColour };
}

function presentStops({ pickup, dropoff }: OrderWithParties, text: PageText): SharedTrip['stops'] {
  return compact([
    pickup && { kind: 'pickup', label: pickup.label || text.unnamedPoint },
    dropoff && { kind: 'dropoff', label: dropoff.label || text.unnamedPoint },
  ]);
}

export function presentSharedTrip(snapshot: TripSnapshot, text: PageText): SharedTrip {
  const { order, remainingRoute, completedFraction } = snapshot;
  const isOpen = order.endedAt === null;
  return {
    state: order.state,
    isOpen,
    title: formatTitle(snapshot, text),
    subtitle: formatSubtitle(snapshot, text),
    time: presentTime(snapshot, text),
    completedFraction: remainingRoute && completedFraction,
    positionAge: presentPositionAge(snapshot, text),
    vehicle: presentVehicle(order, text),
    stops: isOpen ? presentStops(order, text) : [],
  };
}

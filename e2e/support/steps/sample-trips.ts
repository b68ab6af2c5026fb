import { type Language, offsetCoordinates } from '@mobility/domain';
import { NARANTUUL_MARKET, STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import {
  type BookingOptions,
  createFreightBooking,
  DELIVERY_BOOKING,
  TAXI_REQUEST,
} from '@mobility/server/test';

const MARKET_ENTRANCE = { lat: 47.9082, lng: 106.947 };
const PICKUP_LABELS = { en: 'State Department Store', mn: 'Улсын их дэлгүүр' };
const DROPOFF_LABELS = { en: 'Narantuul Market', mn: 'Нарантуул зах' };
const CARGO_DESCRIPTIONS = { en: 'Furniture', mn: 'Тавилга' };
const LONG_LABEL = 'БЗД, 26-р хороо, Их Монгол Улсын гудамж, Олимп хотхон, 445-р байр, 2-р орц';

export const LONG_NAME = 'Цэрэндоржийн Мөнх-Эрдэнэбаяржавхлан Лхагвасүрэнгийн Отгонбат';

/** On Sambuu Street. */
export const APPROACH_POSITION = offsetCoordinates(STATE_DEPARTMENT_STORE, {
  eastMeters: 420,
  northMeters: 552,
});

export const LONG_ADDRESS_DELIVERY = {
  ...DELIVERY_BOOKING,
  request: { ...DELIVERY_BOOKING.request, dropoff: { ...MARKET_ENTRANCE, label: LONG_LABEL } },
};

/** Its fare has seven digits. */
export const INTERCITY_FREIGHT = createFreightBooking({
  scope: 'intercity',
  cityId: 'darkhan',
  vehicleSize: 'truck5',
  weightKg: 9000,
  withLoaders: true,
});

/** An order keeps the labels of the language in which it was booked. */
export function createTaxiRequest(language: Language) {
  return {
    ...TAXI_REQUEST,
    pickup: { ...STATE_DEPARTMENT_STORE, label: PICKUP_LABELS[language] },
    dropoff: { ...MARKET_ENTRANCE, label: DROPOFF_LABELS[language] },
  };
}

export function getMarketAddress(language: Language) {
  return { ...NARANTUUL_MARKET, label: DROPOFF_LABELS[language] };
}

/** Translates the default pickup, drop-off and cargo of a booking from the server's factories. */
export function localizeBooking(booking: BookingOptions, language: Language): BookingOptions {
  const taxiRequest = createTaxiRequest(language);
  const request = { ...(booking.request ?? taxiRequest), pickup: taxiRequest.pickup };
  if ('dropoff' in request && request.dropoff === NARANTUUL_MARKET) {
    request.dropoff = getMarketAddress(language);
  }
  const details =
    request.service === 'freight'
      ? { cargoDescription: CARGO_DESCRIPTIONS[language] }
      : booking.details;
  return { ...booking, request, details };
}

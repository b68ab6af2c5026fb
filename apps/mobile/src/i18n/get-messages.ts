import type { Language } from '@mobility/domain';
import { mapValues } from 'es-toolkit';
import { auth } from './messages/auth.ts';
import { booking } from './messages/booking.ts';
import { calendar } from './messages/calendar.ts';
import { chat } from './messages/chat.ts';
import { common } from './messages/common.ts';
import { device } from './messages/device.ts';
import { driverAccount } from './messages/driver-account.ts';
import { driver } from './messages/driver.ts';
import { errors } from './messages/errors.ts';
import { history } from './messages/history.ts';
import { home } from './messages/home.ts';
import { orders } from './messages/orders.ts';
import { places } from './messages/places.ts';
import { services } from './messages/services.ts';
import { settings } from './messages/settings.ts';
import { wallet } from './messages/wallet.ts';

const AREAS = {
  auth,
  booking,
  calendar,
  chat,
  common,
  device,
  driver,
  driverAccount,
  errors,
  history,
  home,
  orders,
  places,
  services,
  settings,
  wallet,
};

type Areas = typeof AREAS;

/** The English messages, which define the keys and the interpolation values of `t`. */
export type Messages = { [Area in keyof Areas]: Areas[Area]['en'] };

export function getMessages(language: Language): Record<keyof Areas, object> {
  return mapValues(AREAS, (area) => area[language]);
}

import { formatFareRange, formatMoney, type Language, type Service } from '@mobility/domain';
import type { OrderRow } from '../../database/tables/order-tables.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { type NotificationText, notifyUsers } from './notify-users.ts';

type TextFactory = (order: OrderRow) => NotificationText;

/** A customer can have several open orders, so the title identifies the one that is to be paid. */
const COMPLETION_TITLES: Record<Service, Record<Language, string>> = {
  taxi: { en: 'Ride completed', mn: 'Аялал дууслаа' },
  delivery: { en: 'Parcel delivered', mn: 'Илгээмж хүргэгдлээ' },
  rental: { en: 'Rental ended', mn: 'Түрээс дууслаа' },
  freight: { en: 'Cargo delivered', mn: 'Ачаа хүргэгдлээ' },
  service: { en: 'Service completed', mn: 'Үйлчилгээ дууслаа' },
};

// Push messages pass through third parties, so these texts hold no name, address or phone number.
const CUSTOMER_TEXTS = {
  claimed: () => ({
    en: { title: 'Driver confirmed', body: 'A driver has reserved your scheduled order.' },
    mn: { title: 'Жолооч олдлоо', body: 'Таны товлосон захиалгыг жолооч авлаа.' },
  }),
  released: () => ({
    en: {
      title: 'Your driver can’t make it',
      body: 'Your order stands. We’ll find another driver.',
    },
    mn: {
      title: 'Жолооч ирэх боломжгүй боллоо',
      body: 'Захиалга тань хэвээрээ. Бид өөр жолооч олно.',
    },
  }),
  searchStarted: () => ({
    en: { title: 'Finding your driver', body: 'Your scheduled order starts soon.' },
    mn: { title: 'Жолооч хайж байна', body: 'Таны товлосон захиалга удахгүй эхэлнэ.' },
  }),
  accepted: () => ({
    en: { title: 'Your driver is on the way', body: 'Tap to follow the vehicle.' },
    mn: { title: 'Жолооч ирж байна', body: 'Энд дарж машины байршлыг хараарай.' },
  }),
  approaching: () => ({
    en: { title: 'Time to step outside', body: 'Your driver is about 2 minutes away.' },
    mn: { title: 'Жолооч дөхөж байна', body: '2 орчим минутын дараа ирнэ.' },
  }),
  arrived: () => ({
    en: { title: 'Your driver has arrived', body: 'Please meet at the pickup point.' },
    mn: { title: 'Жолооч ирлээ', body: 'Заасан хаяг дээр таныг хүлээж байна.' },
  }),
  started: () => ({
    en: { title: 'Your order is under way', body: 'Tap to follow its progress.' },
    mn: { title: 'Захиалга эхэллээ', body: 'Энд дарж явцыг хараарай.' },
  }),
  completed: ({ service, cashToCollect }) => ({
    en: {
      title: COMPLETION_TITLES[service].en,
      body: `To pay in cash: ${formatMoney(cashToCollect ?? 0)}`,
    },
    mn: {
      title: COMPLETION_TITLES[service].mn,
      body: `Бэлнээр төлөх: ${formatMoney(cashToCollect ?? 0)}`,
    },
  }),
  driverCancelled: () => ({
    en: { title: 'Your driver cancelled', body: 'We’re finding another driver, at no charge.' },
    mn: { title: 'Жолооч цуцаллаа', body: 'Өөр жолооч хайж байна. Нэмэлт төлбөргүй.' },
  }),
  expired: () => ({
    en: { title: 'No driver available', body: 'You haven’t been charged. Please try again.' },
    mn: { title: 'Жолооч олдсонгүй', body: 'Төлбөр гараагүй. Дахин оролдоно уу.' },
  }),
  cancelled: () => ({
    en: { title: 'Your order was cancelled', body: 'You haven’t been charged.' },
    mn: { title: 'Захиалга цуцлагдлаа', body: 'Төлбөр гараагүй.' },
  }),
  cancelledWithFee: ({ cancelFee }) => ({
    en: { title: 'Your order was cancelled', body: `Cancellation fee: ${formatMoney(cancelFee)}` },
    mn: { title: 'Захиалга цуцлагдлаа', body: `Цуцлалтын хураамж: ${formatMoney(cancelFee)}` },
  }),
} satisfies Record<string, TextFactory>;

const DRIVER_TEXTS = {
  jobStarted: () => ({
    en: { title: 'Your scheduled job starts soon', body: 'Head to the pickup point.' },
    mn: { title: 'Товлосон захиалга удахгүй эхэлнэ', body: 'Заасан хаяг руу хөдлөөрэй.' },
  }),
  jobReassigned: () => ({
    en: {
      title: 'Your scheduled job was released',
      body: 'You were offline or busy 30 minutes before it.',
    },
    mn: {
      title: 'Товлосон захиалгыг буцаалаа',
      body: 'Эхлэхээс 30 минутын өмнө та офлайн эсвэл өөр захиалгатай байсан.',
    },
  }),
  destinationChanged: () => ({
    en: {
      title: 'New destination',
      body: 'The customer changed the destination. Your route is updated.',
    },
    mn: {
      title: 'Очих газар өөрчлөгдлөө',
      body: 'Захиалагч очих газраа сольсон тул чиглэл шинэчлэгдлээ.',
    },
  }),
  cancelled: () => ({
    en: { title: 'The order was cancelled', body: 'You’re available for other orders.' },
    mn: { title: 'Захиалга цуцлагдлаа', body: 'Та өөр дуудлага авах боломжтой.' },
  }),
} satisfies Record<string, TextFactory>;

export function notifyCustomer(
  unit: UnitOfWork,
  order: OrderRow,
  event: keyof typeof CUSTOMER_TEXTS,
): void {
  const kind = event === 'approaching' ? 'approach' : 'order';
  notifyUsers(unit, [order.customerId], {
    text: CUSTOMER_TEXTS[event](order),
    data: { kind, orderId: order.id, state: order.state },
  });
}

/** Does nothing for an order without a driver. */
export function notifyDriver(
  unit: UnitOfWork,
  order: OrderRow,
  event: keyof typeof DRIVER_TEXTS,
): void {
  if (order.driverId) {
    notifyUsers(unit, [order.driverId], {
      text: DRIVER_TEXTS[event](),
      data: { kind: 'job', orderId: order.id, state: order.state },
    });
  }
}

export function notifyOfferedDrivers(unit: UnitOfWork, order: OrderRow, driverIds: string[]): void {
  const body = formatFareRange(order);
  notifyUsers(unit, driverIds, {
    text: { en: { title: 'New offer', body }, mn: { title: 'Шинэ дуудлага', body } },
    data: { kind: 'offer', orderId: order.id, state: order.state },
  });
}

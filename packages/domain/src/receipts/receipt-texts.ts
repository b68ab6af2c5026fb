import type { Service } from '../catalog/services.ts';
import type { FareLine } from '../pricing/fare-lines.ts';
import type { Language } from '../users/user.ts';

const en = {
  title: 'Your receipt',
  pickup: 'Pickup',
  dropoff: 'Drop-off',
  unnamedPoint: 'Point on the map',
  total: 'Total',
  outstandingFee: 'Earlier cancellation fee',
  deposit: 'Deposit paid at loading',
  bonus: 'Paid with bonus',
  cash: 'Paid in cash',
  reward: 'Bonus earned',
  order: 'Order',
  units: { kilometers: 'km', minutes: 'min', hours: 'h' },
  services: {
    taxi: 'Taxi',
    delivery: 'Delivery',
    rental: 'Rental',
    freight: 'Freight',
  } satisfies Record<Exclude<Service, 'service'>, string>,
  fareLines: {
    base: 'Base fare',
    distance: 'Distance',
    time: 'Time',
    rentalDays: 'Rental days',
    rentalHours: 'Rental hours',
    driverDays: 'Driver days',
    driverHours: 'Driver hours',
    extraLoads: 'Extra loads',
    loaders: 'Loaders',
    surge: 'High demand',
    lateReturn: 'Late return',
    minimum: 'Top-up to the minimum fare',
    cap: 'Price limit discount',
    rounding: 'Rounding',
    operatorFare: 'Fare set by support',
  } satisfies Record<FareLine['kind'], string>,
};

export type ReceiptText = typeof en;

const mn: ReceiptText = {
  title: 'Таны баримт',
  pickup: 'Хаанаас',
  dropoff: 'Хаашаа',
  unnamedPoint: 'Газрын зураг дээрх цэг',
  total: 'Нийт',
  outstandingFee: 'Өмнөх цуцлалтын хураамж',
  deposit: 'Ачих үед төлсөн урьдчилгаа',
  bonus: 'Бонусаар төлсөн',
  cash: 'Бэлнээр төлсөн',
  reward: 'Нэмэгдсэн бонус',
  order: 'Захиалга',
  units: { kilometers: 'км', minutes: 'мин', hours: 'цаг' },
  services: { taxi: 'Такси', delivery: 'Хүргэлт', rental: 'Түрээс', freight: 'Ачаа тээвэр' },
  fareLines: {
    base: 'Эхлэх үнэ',
    distance: 'Замын хөлс',
    time: 'Хугацааны хөлс',
    rentalDays: 'Хоногийн түрээс',
    rentalHours: 'Цагийн түрээс',
    driverDays: 'Жолооч, хоног',
    driverHours: 'Жолооч, цаг',
    extraLoads: 'Нэмэлт рейс',
    loaders: 'Ачигч',
    surge: 'Эрэлтийн нэмэгдэл',
    lateReturn: 'Хоцорч буцаасан',
    minimum: 'Доод үнийн зөрүү',
    cap: 'Дээд үнийн хөнгөлөлт',
    rounding: 'Тоймлолт',
    operatorFare: 'Операторын тогтоосон үнэ',
  },
};

export const RECEIPT_TEXTS: Record<Language, ReceiptText> = { en, mn };

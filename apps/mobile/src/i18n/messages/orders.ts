import type { Translation } from '../translation.ts';

const en = {
  contact: {
    callRecipient: 'Call recipient',
    callFailed: 'Could not start the call. Dial {{phoneNumber}}.',
    unreadMessages: 'Message, {{unreadCount}} unread',
  },
  details: {
    customerCar: 'Customer’s own car',
    parcel: '{{size}} parcel',
    parcelLimits: 'Up to {{weightKg}} kg and {{lengthCm}} cm',
    recipient: 'Recipient · {{phone}}',
    withDriver: 'With a driver',
    selfDrive: 'Self-drive',
    cargo: 'Cargo',
    loads: '{{loadCount}} loads',
    withLoaders: 'With loaders',
    withoutLoaders: 'No loaders',
    deposit: 'Deposit',
    depositHint: 'In cash at loading',
  },
} as const;

const mn: Translation<typeof en> = {
  contact: {
    callRecipient: 'Хүлээн авагч руу залгах',
    callFailed: 'Залгаж чадсангүй. {{phoneNumber}} дугаарт залгана уу.',
    unreadMessages: 'Мессеж, {{unreadCount}} уншаагүй',
  },
  details: {
    customerCar: 'Захиалагчийн машин',
    parcel: '{{size}} илгээмж',
    parcelLimits: '{{weightKg}} кг, {{lengthCm}} см хүртэл',
    recipient: 'Хүлээн авагч · {{phone}}',
    withDriver: 'Жолоочтой',
    selfDrive: 'Жолоочгүй',
    cargo: 'Ачаа',
    loads: '{{loadCount}} рейс',
    withLoaders: 'Ачигчтай',
    withoutLoaders: 'Ачигчгүй',
    deposit: 'Урьдчилгаа',
    depositHint: 'Ачих үед бэлнээр',
  },
};

export const orders = { en, mn };

import type { Translation } from '../translation.ts';

const en = {
  title: 'Wallet',
  balance: 'Bonus balance',
  rewardHint: 'You earn {{percent}}% back on every ride',
  outstandingFee: 'Unpaid cancellation fee: {{amount}}',
  outstandingFeeHint: 'You’ll pay it in cash with your next order.',
  defaultPayment: 'Default payment',
  paymentMethod: 'Payment method',
  methodHints: { bonus: 'Any remainder is paid in cash', cash: 'Pay the driver at the end' },
  activity: 'Bonus activity',
  reasons: {
    signup: 'Signup bonus',
    ride_reward: 'Ride reward',
    ride_spend: 'Order payment',
    adjustment: 'Balance adjustment',
  },
  cancelFee: 'Cancellation fee',
  serviceTo: '{{service}} to {{destination}}',
  emptyTitle: 'No bonus activity yet',
  emptyMessage: 'Every completed order adds {{percent}}% of its fare here.',
  emptyAction: 'Book a ride',
} as const;

const mn: Translation<typeof en> = {
  title: 'Хэтэвч',
  balance: 'Бонусын үлдэгдэл',
  rewardHint: 'Аялал бүрээс {{percent}}% бонус авна',
  outstandingFee: 'Цуцлалтын хураамж: {{amount}}',
  outstandingFeeHint: 'Дараагийн захиалгатайгаа хамт бэлнээр төлнө.',
  defaultPayment: 'Үндсэн төлбөрийн хэрэгсэл',
  paymentMethod: 'Төлбөрийн хэрэгсэл',
  methodHints: { bonus: 'Үлдсэнийг нь бэлнээр төлнө', cash: 'Дуусахад жолоочид төлнө' },
  activity: 'Бонусын гүйлгээ',
  reasons: {
    signup: 'Бүртгэлийн бонус',
    ride_reward: 'Аяллын бонус',
    ride_spend: 'Захиалгын төлбөр',
    adjustment: 'Үлдэгдлийн залруулга',
  },
  cancelFee: 'Цуцлалтын хураамж',
  serviceTo: '{{service}}: {{destination}}',
  emptyTitle: 'Бонусын гүйлгээ алга',
  emptyMessage: 'Дууссан захиалга бүрийн төлбөрийн {{percent}}% энд нэмэгдэнэ.',
  emptyAction: 'Унаа дуудах',
};

export const wallet = { en, mn };

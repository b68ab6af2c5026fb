import type { DriverStatus } from '@mobility/domain';
import type { UnitOfWork } from '../../../unit-of-work.ts';
import { type NotificationText, notifyUsers } from '../../notifications/notify-users.ts';

// Push messages pass through third parties, so the operator's reason appears in the app only.
const STATUS_TEXTS: Record<DriverStatus, NotificationText> = {
  pending: {
    en: { title: 'Your registration is under review', body: 'We’ll let you know the result.' },
    mn: { title: 'Таны хүсэлтийг шалгаж байна', body: 'Хариу гармагц танд мэдэгдэнэ.' },
  },
  approved: {
    en: { title: 'You’re approved to drive', body: 'Go online to receive offers.' },
    mn: { title: 'Жолоочийн бүртгэл баталгаажлаа', body: 'Онлайн болж дуудлага аваарай.' },
  },
  rejected: {
    en: {
      title: 'Your registration wasn’t approved',
      body: 'Tap to see why and submit it again.',
    },
    mn: { title: 'Таны хүсэлтийг буцаалаа', body: 'Энд дарж шалтгааныг хараад дахин илгээнэ үү.' },
  },
  suspended: {
    en: { title: 'Your driver account is suspended', body: 'Tap to see why.' },
    mn: { title: 'Жолоочийн эрхийг түдгэлзүүллээ', body: 'Энд дарж шалтгааныг харна уу.' },
  },
};

export function notifyDriverStatus(unit: UnitOfWork, driverId: string, status: DriverStatus): void {
  notifyUsers(unit, [driverId], { text: STATUS_TEXTS[status], data: { kind: 'account' } });
}

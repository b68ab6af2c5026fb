import type { Translation } from '../translation.ts';

const en = {
  title: 'Chat',
  customer: 'Customer',
  placeholder: 'Write a message',
  emptyTitle: 'No messages yet',
  emptyMessage: {
    customer: 'Tell your driver which entrance or landmark to look for.',
    driver: 'Use a quick reply, and type only when you have stopped.',
  },
  closedTitle: 'This chat is closed',
  closedMessage: 'You can send messages only while a driver is on the order.',
  status: { sending: 'Sending…', sent: 'Sent', read: 'Read', failed: 'Not sent · Retry' },
  quickReplies: {
    comingOut: 'I’m coming out',
    atPickup: 'I’m at the pickup',
    whereAreYou: 'Where are you?',
    pleaseWait: 'Please wait 2 minutes',
    onMyWay: 'I’m on my way',
    arrived: 'I’ve arrived',
    inTraffic: 'I’m stuck in traffic',
    thanks: 'OK, thanks',
  },
} as const;

const mn: Translation<typeof en> = {
  title: 'Чат',
  customer: 'Захиалагч',
  placeholder: 'Мессеж бичих',
  emptyTitle: 'Одоогоор мессеж алга',
  emptyMessage: {
    customer: 'Аль орц, юуны хажууд байгаагаа жолоочид бичээрэй.',
    driver: 'Бэлэн хариултаас сонгоорой. Зөвхөн зогссон үедээ бичээрэй.',
  },
  closedTitle: 'Чат хаагдсан',
  closedMessage: 'Жолооч захиалгыг гүйцэтгэж байх үед л мессеж бичиж болно.',
  status: {
    sending: 'Илгээж байна…',
    sent: 'Илгээсэн',
    read: 'Уншсан',
    failed: 'Илгээгдсэнгүй · Дахин илгээх',
  },
  quickReplies: {
    comingOut: 'Одоо гарлаа',
    atPickup: 'Хүлээж байна',
    whereAreYou: 'Та хаана байна?',
    pleaseWait: '2 минут хүлээгээрэй',
    onMyWay: 'Очиж явна',
    arrived: 'Ирчихлээ',
    inTraffic: 'Түгжрэлд байна',
    thanks: 'За, баярлалаа',
  },
};

export const chat = { en, mn };

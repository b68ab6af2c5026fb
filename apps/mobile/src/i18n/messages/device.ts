import type { Translation } from '../translation.ts';

const en = {
  offlineDuringTrip: 'No connection · the trip is still being recorded',
  retryingWrite: 'Could not save. Trying again…',
  retryingAfterTimeout: 'The server is not answering. Trying again…',
  mapUnavailable: 'The map is unavailable',
  reload: 'Reload',
  reloadMap: 'Reload map',
  traffic: 'Traffic',
  channels: { offers: 'Offers for drivers', orders: 'Order updates', messages: 'Chat messages' },
  failure: {
    title: 'Something went wrong',
    message:
      'Your orders are not affected. Try again, and restart your phone if this keeps happening.',
  },
} as const;

const mn: Translation<typeof en> = {
  offlineDuringTrip: 'Сүлжээгүй · аялал бүртгэгдсээр байна',
  retryingWrite: 'Хадгалж чадсангүй. Дахин оролдож байна…',
  retryingAfterTimeout: 'Сервер хариу өгөхгүй байна. Дахин оролдож байна…',
  mapUnavailable: 'Газрын зураг ажиллахгүй байна',
  reload: 'Дахин ачаалах',
  reloadMap: 'Газрын зураг ачаалах',
  traffic: 'Түгжрэл',
  channels: { offers: 'Шинэ дуудлага', orders: 'Захиалгын явц', messages: 'Чатын мессеж' },
  failure: {
    title: 'Алдаа гарлаа',
    message:
      'Таны захиалгад нөлөөлөхгүй. Дахин оролдоно уу. Алдаа давтагдвал утсаа унтрааж асаана уу.',
  },
};

export const device = { en, mn };

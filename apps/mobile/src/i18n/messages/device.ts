import type { Translation } from '../translation.ts';

const en = {
  offlineDuringTrip: 'No connection · the trip is still being recorded',
  retryingWrite: 'Could not save. Trying again…',
  retryingAfterTimeout: 'The server is not answering. Trying again…',
  mapUnavailable: 'The map is unavailable',
  reloadMap: 'Reload map',
  traffic: 'Traffic',
} as const;

const mn: Translation<typeof en> = {
  offlineDuringTrip: 'Сүлжээгүй · аялал бүртгэгдсээр байна',
  retryingWrite: 'Хадгалж чадсангүй. Дахин оролдож байна…',
  retryingAfterTimeout: 'Сервер хариу өгөхгүй байна. Дахин оролдож байна…',
  mapUnavailable: 'Газрын зураг ажиллахгүй байна',
  reloadMap: 'Дахин ачаалах',
  traffic: 'Түгжрэл',
};

export const device = { en, mn };

import { randomUUID } from 'node:crypto';
import type { SavePlaceRequest } from '@mobility/domain';
import type { UserClient } from '@mobility/server/test';
import type { Page } from '@playwright/test';

/** Zuunmod, south of the city and outside every zone. */
export const OUTSIDE_POSITION = { lat: 47.707, lng: 106.953 };

export const HOME_PLACE = {
  kind: 'home',
  name: '',
  address: {
    lat: 47.8985,
    lng: 106.9215,
    label: 'ХУД, 15-р хороо, 24-р байр',
    entranceNote: '2-р орц, код 1234',
  },
} satisfies SavePlaceRequest;

export function savePlace(customer: UserClient, place: SavePlaceRequest) {
  return customer.put(`/places/saved/${randomUUID()}`, place);
}

export async function dragMap(page: Page, { x, y }: { x: number; y: number }) {
  const start = { x: 80, y: 180 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + x, start.y + y, { steps: 5 });
  await page.mouse.up();
}

import type { Place, SavedPlace } from '@mobility/domain';
import { screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../../../../test/press-button.ts';

export const HOME_PLACE: SavedPlace = {
  id: '00000000-0000-4000-8000-000000000041',
  kind: 'home',
  name: '',
  address: { lat: 47.8985, lng: 106.9215, label: 'Khan-Uul, building 24', entranceNote: 'Gate 2' },
};

export const SUKHBAATAR_SQUARE = {
  id: 'sukhbaatar-square',
  label: 'Sükhbaatar Square',
  description: 'Сүхбаатарын талбай',
  category: 'landmark',
  distanceMeters: 900,
  lat: 47.9188,
  lng: 106.9176,
} satisfies Place;

export async function enterQuery(query: string) {
  await userEvent.paste(await screen.findByRole('searchbox'), query);
}

export async function chooseSukhbaatarSquare() {
  await enterQuery('suhbaatar');
  await pressButton(/^Sükhbaatar Square/);
}

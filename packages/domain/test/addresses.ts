import type { Address } from '../src/index.ts';

export const STATE_DEPARTMENT_STORE: Address = {
  lat: 47.9169,
  lng: 106.9062,
  label: 'State Department Store',
};

export const NARANTUUL_MARKET: Address = { lat: 47.9095, lng: 106.9478, label: 'Narantuul Market' };

import { CITY_CENTER, offsetCoordinates, type Page, type Place } from '@mobility/domain';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createCatalogCustomer } from '../../../test/factories/places.ts';
import type { UserClient } from '../../../test/index.ts';

const CATALOG = [
  { id: 'square', nameMn: 'Сүхбаатарын талбай', nameEn: 'Sükhbaatar Square' },
  { id: 'store', nameMn: 'Улсын их дэлгүүр', nameEn: 'State Department Store' },
  { id: 'market', nameMn: 'Нарантуул зах' },
  { id: 'mall', nameMn: 'Хүннү' },
  { id: 'school-4', nameMn: '4-р сургууль' },
  { id: 'school-45', nameMn: '45-р сургууль' },
  { id: 'office', nameMn: 'Ерөнхий газар' },
];

async function searchIds(customer: UserClient, query: string) {
  const { items } = await customer.get<Page<Place>>('/places', { query, ...CITY_CENTER });
  return items.map((place) => place.id);
}

describe('catalog search', () => {
  it.each([
    ['Cyrillic', 'Сүхбаатар', 'square'],
    ['a Russian keyboard', 'Сухбаатар', 'square'],
    ['kh for х', 'sukhbaatar', 'square'],
    ['v for ү', 'svhbaatar', 'square'],
    ['x for х and a short vowel', 'suxbatar', 'square'],
    ['ye for е', 'yerunhii', 'office'],
    ['the English name', 'department store', 'store'],
    ['a prefix', 'нара', 'market'],
    ['a prefix that ends inside kh', 'suk', 'square'],
    ['reordered words', 'zah narantuul', 'market'],
    ['joined words', 'ihdelguur', 'store'],
    ['a divided word', 'naran tuul', 'market'],
    ['a complete number', '4 surguuli', 'school-4'],
    ['a replaced letter', 'naramtuul', 'market'],
    ['a missing letter in a short word', 'hnnu', 'mall'],
    ['an extra word', 'narantuul zah urd', 'market'],
    ['punctuation', '"Нарантуул" (зах) & !', 'market'],
  ])('finds a place by %s', async (_style, query, expectedId) => {
    const customer = await createCatalogCustomer(CATALOG);

    expect(await searchIds(customer, query)).toEqual([expectedId]);
  });

  it.each(['', ' ', '🚕', '%', 'qwertyqwerty'])('finds nothing for %j', async (query) => {
    const customer = await createCatalogCustomer(CATALOG);

    expect(await searchIds(customer, query)).toEqual([]);
  });

  it('ranks the nearer of two places with the same name first', async () => {
    const customer = await createCatalogCustomer([
      { id: 'far', nameMn: 'Номин', ...offsetCoordinates(CITY_CENTER, { eastMeters: 4000 }) },
      { id: 'near', nameMn: 'Номин', ...offsetCoordinates(CITY_CENTER, { eastMeters: 500 }) },
    ]);

    expect(await searchIds(customer, 'nomin')).toEqual(['near', 'far']);
  });

  it('ranks a distant exact name above 100 nearer names that contain it', async () => {
    const customer = await createCatalogCustomer([
      ...range(100).map((index) => ({ nameMn: `Зайсан хотхон ${index}` })),
      { id: 'exact', nameMn: 'Зайсан', ...offsetCoordinates(CITY_CENTER, { eastMeters: 20_000 }) },
    ]);

    const [firstId] = await searchIds(customer, 'zaisan');

    expect(firstId).toBe('exact');
  });

  it('lists a place once if the catalog repeats it at the same position', async () => {
    const customer = await createCatalogCustomer([{ nameMn: 'Номин' }, { nameMn: 'Номин' }]);

    expect(await searchIds(customer, 'nomin')).toHaveLength(1);
  });
});

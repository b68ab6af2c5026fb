import { type City, createSearchKey } from '@mobility/domain';
import { sortBy } from 'es-toolkit';

/** Returns the cities whose town or province matches `query` in either language, nearest first. */
export function searchCities(cities: readonly City[], query: string): City[] {
  const queryKey = createSearchKey(query);
  const matchingCities = cities.filter(({ name, province }) =>
    [name.mn, name.en, province.mn, province.en].some((text) =>
      createSearchKey(text).includes(queryKey),
    ),
  );
  return sortBy(matchingCities, ['roadDistanceKm']);
}

import { type Address, arePointsTooClose, type SavedPlace } from '@mobility/domain';
import { useListRecentPlacesQuery, useListSavedPlacesQuery } from './place-endpoints.ts';

export interface KnownPlace {
  address: Address;
  /** Absent for a recent drop-off. */
  savedPlace?: SavedPlace;
}

/** Returns the saved places, followed by the recent drop-offs that are not at one of them. */
export function useKnownPlaces(): { places: KnownPlace[]; isLoading: boolean } {
  const savedQuery = useListSavedPlacesQuery();
  const recentQuery = useListRecentPlacesQuery();
  const savedPlaces = savedQuery.data ?? [];
  const recentAddresses = (recentQuery.data ?? []).filter(
    (address) => !savedPlaces.some((savedPlace) => arePointsTooClose(savedPlace.address, address)),
  );
  return {
    places: [
      ...savedPlaces.map((savedPlace) => ({ address: savedPlace.address, savedPlace })),
      ...recentAddresses.map((address) => ({ address })),
    ],
    isLoading: savedQuery.isLoading || recentQuery.isLoading,
  };
}

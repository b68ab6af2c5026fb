import type { Address, Coordinates, Language, Page, Place, SavedPlace } from '@mobility/domain';
import { api } from '../../api/api.ts';

type Localized<Params> = Params & { language: Language };

function getItems<Item>(page: Page<Item>): Item[] {
  return page.items;
}

export const {
  useSearchPlacesQuery,
  useFindAddressQuery,
  useLazyResolvePlaceQuery,
  useListRecentPlacesQuery,
  useListSavedPlacesQuery,
  useSavePlaceMutation,
  useDeleteSavedPlaceMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    searchPlaces: build.query<Place[], Localized<{ query: string } & Partial<Coordinates>>>({
      query: (searchParams) => ({ path: '/places', searchParams }),
      transformResponse: getItems<Place>,
    }),
    findAddress: build.query<Address, Localized<Coordinates>>({
      query: (searchParams) => ({ path: '/places/reverse', searchParams }),
    }),
    resolvePlace: build.query<Address, Localized<{ uri: string }>>({
      query: (searchParams) => ({ path: '/places/resolve', searchParams }),
    }),
    listRecentPlaces: build.query<Address[], void>({
      query: () => ({ path: '/places/recent' }),
      transformResponse: getItems<Address>,
      providesTags: ['History'],
    }),
    listSavedPlaces: build.query<SavedPlace[], void>({
      query: () => ({ path: '/places/saved' }),
      transformResponse: getItems<SavedPlace>,
      providesTags: ['SavedPlaces'],
    }),
    savePlace: build.mutation<SavedPlace, SavedPlace>({
      query: ({ id, ...place }) => ({ method: 'PUT', path: `/places/saved/${id}`, json: place }),
      invalidatesTags: ['SavedPlaces'],
    }),
    deleteSavedPlace: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', path: `/places/saved/${id}` }),
      invalidatesTags: ['SavedPlaces'],
    }),
  }),
});

import type { Driver, DriverRegistrationRequest, LedgerEntry, Page } from '@mobility/domain';
import { noop } from 'es-toolkit';
import type { Upload } from '../../adapters/network/network-adapter.ts';
import { api, CURSOR_PAGINATION, getCursorParams } from '../../api/api.ts';
import { driverApi } from '../driver/driver-endpoints.ts';

export const {
  useUploadPhotoMutation,
  useRegisterDriverMutation,
  useListLedgerEntriesInfiniteQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    uploadPhoto: build.mutation<{ id: string }, Upload>({
      query: (upload) => ({ method: 'POST', path: '/photos', upload }),
    }),
    registerDriver: build.mutation<Driver, DriverRegistrationRequest>({
      query: (registration) => ({
        method: 'POST',
        path: '/driver/registration',
        json: registration,
      }),
      invalidatesTags: ['Driver', 'Profile'],
      onQueryStarted(_registration, { dispatch, queryFulfilled }) {
        // Without this, Driver home would display the previous rejection until it has refetched.
        queryFulfilled.then(
          ({ data }) =>
            dispatch(
              driverApi.util.upsertQueryEntries([
                { endpointName: 'getDriver', arg: undefined, value: data },
              ]),
            ),
          noop,
        );
      },
    }),
    listLedgerEntries: build.infiniteQuery<Page<LedgerEntry>, void, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({
        path: '/driver/ledger',
        searchParams: getCursorParams(pageParam),
      }),
      providesTags: ['Earnings'],
    }),
  }),
});

import type { Driver, Earnings, Page, ScheduledJob } from '@mobility/domain';
import { noop } from 'es-toolkit';
import { api, CURSOR_PAGINATION, getCursorParams } from '../../api/api.ts';

export const driverApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDriver: build.query<Driver, void>({
      query: () => ({ path: '/driver' }),
      providesTags: ['Driver'],
    }),
    setAvailability: build.mutation<Driver, boolean>({
      query: (online) => ({ method: 'PUT', path: '/driver/availability', json: { online } }),
      // The refetch also covers a request that was applied but whose response was lost.
      invalidatesTags: ['Driver'],
      onQueryStarted(_online, { dispatch, queryFulfilled }): void {
        queryFulfilled.then(({ data: driver }) => {
          dispatch(driverApi.util.updateQueryData('getDriver', undefined, () => driver));
        }, noop);
      },
    }),
    /** The week that contains the `YYYY-MM-DD` argument, by default the current week. */
    getEarnings: build.query<Earnings, string | void>({
      query: (date) => ({ path: '/driver/earnings', searchParams: date ? { date } : {} }),
      providesTags: ['Earnings'],
    }),
    listJobs: build.infiniteQuery<Page<ScheduledJob>, 'available' | 'claimed', string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: status, pageParam }) => ({
        path: '/driver/jobs',
        searchParams: { status, ...getCursorParams(pageParam) },
      }),
      providesTags: ['Jobs'],
    }),
  }),
});

export const {
  useGetDriverQuery,
  useSetAvailabilityMutation,
  useGetEarningsQuery,
  useListJobsInfiniteQuery,
} = driverApi;

import type { Driver, Earnings, Page, ScheduledJob } from '@mobility/domain';
import { api, CURSOR_PAGINATION, getCursorParams } from '../../api/api.ts';

export const driverApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDriver: build.query<Driver, void>({
      query: () => ({ path: '/driver' }),
      providesTags: ['Driver'],
    }),
    setAvailability: build.mutation<Driver, boolean>({
      query: (online) => ({ method: 'PUT', path: '/driver/availability', json: { online } }),
      invalidatesTags: ['Driver'],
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

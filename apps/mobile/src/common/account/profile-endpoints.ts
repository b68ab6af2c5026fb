import type { UpdateProfileRequest, User } from '@mobility/domain';
import type { Dispatch } from '@reduxjs/toolkit';
import { noop } from 'es-toolkit';
import { api } from '../../api/api.ts';
import { userReceived } from '../../state/session-slice.ts';

/** The `onQueryStarted` of an endpoint that returns the user. The endpoint's caller handles errors. */
export function storeUserResponse(
  _request: unknown,
  { dispatch, queryFulfilled }: { dispatch: Dispatch; queryFulfilled: Promise<{ data: User }> },
): void {
  queryFulfilled.then(({ data }) => dispatch(userReceived(data)), noop);
}

export const { useGetProfileQuery, useUpdateProfileMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    getProfile: build.query<User, void>({
      query: () => ({ path: '/profile' }),
      providesTags: ['Profile'],
      onQueryStarted: storeUserResponse,
    }),
    updateProfile: build.mutation<User, UpdateProfileRequest>({
      query: (changes) => ({ method: 'PATCH', path: '/profile', json: changes }),
      onQueryStarted: storeUserResponse,
    }),
  }),
});

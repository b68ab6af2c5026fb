import { api } from '../../api/api.ts';

export const { useEndSessionMutation, useDeleteAccountMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    /** Sets a driver offline, then revokes the session and with it the device's push token. */
    endSession: build.mutation<unknown, { isDriver: boolean }>({
      async queryFn({ isDriver }, _api, _options, sendRequest) {
        if (isDriver) {
          const result = await sendRequest({
            method: 'PUT',
            path: '/driver/availability',
            json: { online: false },
          });
          if (result.error) {
            return result;
          }
        }
        return sendRequest({ method: 'POST', path: '/auth/sign-out' });
      },
    }),
    deleteAccount: build.mutation<null, void>({
      query: () => ({ method: 'DELETE', path: '/profile' }),
    }),
  }),
});

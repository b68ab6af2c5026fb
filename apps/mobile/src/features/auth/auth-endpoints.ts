import type {
  CodeRequest,
  CompleteProfileRequest,
  SignInResult,
  User,
  VerifyCodeRequest,
} from '@mobility/domain';
import { noop } from 'es-toolkit';
import { api } from '../../api/api.ts';
import { storeUserResponse } from '../../common/account/profile-endpoints.ts';
import { signedIn } from '../../state/session-slice.ts';

export const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<{ resendAfterSeconds: number }, CodeRequest>({
      query: (request) => ({ method: 'POST', path: '/auth/code', json: request }),
    }),
    verifyCode: build.mutation<SignInResult, VerifyCodeRequest>({
      query: (request) => ({ method: 'POST', path: '/auth/verify', json: request }),
      onQueryStarted(_request, { dispatch, queryFulfilled }) {
        queryFulfilled.then(({ data }) => dispatch(signedIn(data)), noop);
      },
    }),
    completeProfile: build.mutation<User, CompleteProfileRequest>({
      query: (request) => ({ method: 'POST', path: '/profile/complete', json: request }),
      onQueryStarted: storeUserResponse,
    }),
  }),
});

export const { useRequestCodeMutation, useVerifyCodeMutation, useCompleteProfileMutation } =
  authApi;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn } from './session-slice.ts';

/** Separate from the session, because the token goes to secure storage and not to the snapshot. */
export const tokenSlice = createSlice({
  name: 'token',
  initialState: null as string | null,
  reducers: {
    tokenRestored: (_state, { payload: token }: PayloadAction<string>) => token,
  },
  extraReducers: (builder) => builder.addCase(signedIn, (_state, { payload }) => payload.token),
});

export const { tokenRestored } = tokenSlice.actions;

export function selectToken(state: { token: string | null }): string | null {
  return state.token;
}

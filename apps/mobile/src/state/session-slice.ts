import type { Language, OrderRole, SignInResult, User } from '@mobility/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  user: User | null;
  /** Which side of the app is displayed. */
  mode: OrderRole;
  /** Null follows the device language. It survives a sign-out. */
  language: Language | null;
  /** The server ended the previous session. */
  hasExpired: boolean;
}

const initialState: SessionState = {
  user: null,
  mode: 'customer',
  language: null,
  hasExpired: false,
};

function applyUser(state: SessionState, user: User): void {
  state.user = user;
  if (user.isProfileComplete) {
    state.language = user.language;
  }
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, { payload }: PayloadAction<SignInResult>) {
      state.hasExpired = false;
      applyUser(state, payload.user);
    },
    /** The root reducer resets the user's other slices on this action. */
    signedOut(state, { payload: cause }: PayloadAction<'requested' | 'expired'>) {
      return { ...initialState, language: state.language, hasExpired: cause === 'expired' };
    },
    userReceived(state, { payload: user }: PayloadAction<User>) {
      // A response can arrive after a sign-out.
      if (user.id === state.user?.id) {
        applyUser(state, user);
      }
    },
    languageChosen(state, { payload: language }: PayloadAction<Language>) {
      state.language = language;
    },
    modeChosen(state, { payload: mode }: PayloadAction<OrderRole>) {
      state.mode = mode;
    },
  },
  selectors: {
    selectUser: (state) => state.user,
    selectUserId: (state) => state.user?.id ?? null,
    selectMode: (state) => state.mode,
    selectChosenLanguage: (state) => state.language,
    selectHasSessionExpired: (state) => state.hasExpired,
  },
});

export const { signedIn, signedOut, userReceived, languageChosen, modeChosen } =
  sessionSlice.actions;
export const {
  selectUser,
  selectUserId,
  selectMode,
  selectChosenLanguage,
  selectHasSessionExpired,
} = sessionSlice.selectors;

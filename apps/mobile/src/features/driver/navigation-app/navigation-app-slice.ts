import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NavigationAppId } from './navigation-apps.ts';

const initialState: { appId: NavigationAppId | null } = { appId: null };

export const navigationAppSlice = createSlice({
  name: 'navigationApp',
  initialState,
  reducers: {
    navigationAppChosen(state, { payload: appId }: PayloadAction<NavigationAppId>) {
      state.appId = appId;
    },
  },
  selectors: { selectNavigationAppId: (state) => state.appId },
});

export const { navigationAppChosen } = navigationAppSlice.actions;
export const { selectNavigationAppId } = navigationAppSlice.selectors;

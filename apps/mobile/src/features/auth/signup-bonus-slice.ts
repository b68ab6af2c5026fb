import { createSlice } from '@reduxjs/toolkit';
import { orderReceived } from '../../state/orders-slice.ts';
import { authApi } from './auth-endpoints.ts';

/** The banner is visible from the grant until the user dismisses it or books. */
export const signupBonusSlice = createSlice({
  name: 'signupBonus',
  initialState: { isBannerVisible: false },
  reducers: { bonusBannerDismissed: () => ({ isBannerVisible: false }) },
  extraReducers: (builder) =>
    builder
      .addCase(orderReceived, () => ({ isBannerVisible: false }))
      .addMatcher(
        authApi.endpoints.completeProfile.matchFulfilled,
        (_state, { payload: user }) => ({
          isBannerVisible: user.signupBonusGranted,
        }),
      ),
  selectors: { selectIsBonusBannerVisible: (state) => state.isBannerVisible },
});

export const { bonusBannerDismissed } = signupBonusSlice.actions;
export const { selectIsBonusBannerVisible } = signupBonusSlice.selectors;

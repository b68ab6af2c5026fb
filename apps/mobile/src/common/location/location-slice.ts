import { calculateDistanceMeters, type Coordinates } from '@mobility/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionStatus } from '../../adapters/adapter-types.ts';
import type { DeviceFix } from '../../adapters/location/location-adapter.ts';

const GPS_JITTER_METERS = 30;

interface LocationState {
  permission: PermissionStatus;
  position: DeviceFix | null;
  /** Follows `position` only when that is more than `GPS_JITTER_METERS` away. */
  stablePosition: Coordinates | null;
}

declare module '../../api/app-thunk.ts' {
  interface StoreState {
    location: LocationState;
  }
}

const initialState: LocationState = {
  permission: 'undetermined',
  position: null,
  stablePosition: null,
};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    locationPermissionChanged(state, { payload: permission }: PayloadAction<PermissionStatus>) {
      state.permission = permission;
      if (permission !== 'granted') {
        state.position = null;
        state.stablePosition = null;
      }
    },
    devicePositionChanged(state, { payload: position }: PayloadAction<DeviceFix>) {
      state.position = position;
      const { stablePosition } = state;
      if (
        !stablePosition ||
        calculateDistanceMeters(stablePosition, position) > GPS_JITTER_METERS
      ) {
        state.stablePosition = { lat: position.lat, lng: position.lng };
      }
    },
  },
  selectors: {
    selectLocationPermission: (state) => state.permission,
    selectDevicePosition: (state) => state.position,
    selectStablePosition: (state) => state.stablePosition,
  },
});

export const { locationPermissionChanged, devicePositionChanged } = locationSlice.actions;
export const { selectLocationPermission, selectDevicePosition, selectStablePosition } =
  locationSlice.selectors;

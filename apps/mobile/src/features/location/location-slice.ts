import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionStatus } from '../../adapters/adapter-types.ts';
import type { DeviceFix } from '../../adapters/location/location-adapter.ts';

interface LocationState {
  permission: PermissionStatus;
  position: DeviceFix | null;
}

const initialState: LocationState = { permission: 'undetermined', position: null };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    locationPermissionChanged(state, { payload: permission }: PayloadAction<PermissionStatus>) {
      state.permission = permission;
      if (permission !== 'granted') {
        state.position = null;
      }
    },
    devicePositionChanged(state, { payload: position }: PayloadAction<DeviceFix>) {
      state.position = position;
    },
  },
  selectors: {
    selectLocationPermission: (state) => state.permission,
    selectDevicePosition: (state) => state.position,
  },
});

export const { locationPermissionChanged, devicePositionChanged } = locationSlice.actions;
export const { selectLocationPermission, selectDevicePosition } = locationSlice.selectors;

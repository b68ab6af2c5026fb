import { createSlice, isFulfilled, type UnknownAction } from '@reduxjs/toolkit';
import { api } from './api.ts';

/** The queries whose latest response is displayed after a restart, before the server answers. */
const SAVED_ENDPOINTS = [
  'getCatalog',
  'getDriver',
  'getEarnings',
  'getOrderRoutes',
  'getWallet',
  'listMessages',
  'listRecentPlaces',
  'listSavedPlaces',
];

interface SavedResponse {
  endpointName: string;
  arg: unknown;
  value: unknown;
}

type SavedResponses = Record<string, SavedResponse>;

export const savedResponsesSlice = createSlice({
  name: 'savedResponses',
  initialState: (): SavedResponses => ({}),
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(isFulfilled, (state, { meta, payload }) => {
      const { endpointName = '', originalArgs } = (meta.arg ?? {}) as {
        endpointName?: string;
        originalArgs?: unknown;
      };
      if (SAVED_ENDPOINTS.includes(endpointName)) {
        state[endpointName] = { endpointName, arg: originalArgs, value: payload };
      }
    }),
});

/** Returns the action that fills the query cache with the saved responses. */
export function restoreResponses(savedResponses: SavedResponses): UnknownAction {
  const entries = Object.values(savedResponses).filter(
    ({ endpointName }) => endpointName in api.endpoints,
  );
  // Features inject their endpoints, so the type of `api` lists none.
  return api.util.upsertQueryEntries(entries as never[]);
}

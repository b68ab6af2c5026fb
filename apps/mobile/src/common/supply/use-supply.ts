import type { Coordinates, Supply } from '@mobility/domain';
import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { api } from '../../api/api.ts';
import { selectIsOnline } from '../../state/connection-slice.ts';

const POLL_INTERVAL_MS = 10_000;

const { useGetSupplyQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getSupply: build.query<Supply, Coordinates>({
      query: (searchParams) => ({ path: '/supply', searchParams }),
    }),
  }),
});

/** Polls the supply at `point` while the screen is focused. Undefined means that it is unknown. */
export function useSupply(point: Coordinates | null): Supply | undefined {
  const isFocused = useIsFocused();
  const isOnline = useSelector(selectIsOnline);
  const { data } = useGetSupplyQuery(point ? { lat: point.lat, lng: point.lng } : skipToken, {
    pollingInterval: isFocused && isOnline ? POLL_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  return point && isOnline ? data : undefined;
}

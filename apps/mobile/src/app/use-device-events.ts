import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../adapters/adapters.ts';
import { useAppDispatch } from '../api/app-thunk.ts';
import { connectivityChanged } from '../state/connection-slice.ts';

/** Passes connectivity and foreground changes to the store, where they refetch the visible queries. */
export function useDeviceEvents(): void {
  const dispatch = useAppDispatch();
  const { network } = useAdapters();

  useEffect(
    () =>
      setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
        let wasOnline = true;
        const stopWatching = network.watchConnectivity((isOnline) => {
          if (isOnline !== wasOnline) {
            wasOnline = isOnline;
            dispatch(connectivityChanged(isOnline));
            dispatch(isOnline ? onOnline() : onOffline());
          }
        });
        const subscription = AppState.addEventListener('change', (state) =>
          dispatch(state === 'active' ? onFocus() : onFocusLost()),
        );
        return () => {
          stopWatching();
          subscription.remove();
        };
      }),
    [dispatch, network],
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../../adapter-types.ts';
import type { MapKit } from './map-kit.ts';

const LOAD_TIMEOUT_MS = 20_000;

function subscribeToAppState(onChange: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** MapKit has no failure event. A map loads only while it is visible, so only that time counts. */
export function useLoadTimeout(mapKit: MapKit, onTimeout: () => void): void {
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const handleTimeout = useEffectEvent(() => {
    if (!mapKit.hasLoadedMap) {
      onTimeout();
    }
  });

  useEffect(() => {
    if (!isFocused || isInBackground) {
      return;
    }
    const timer = setTimeout(() => handleTimeout(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isFocused, isInBackground]);
}

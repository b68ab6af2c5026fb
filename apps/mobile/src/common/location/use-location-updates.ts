import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAdapters } from '../../adapters/adapters.ts';
import {
  devicePositionChanged,
  locationPermissionChanged,
  selectLocationPermission,
} from './location-slice.ts';

/** Asks for the location permission once, and keeps the permission and the position in the store. */
export function useLocationUpdates(): void {
  const dispatch = useDispatch();
  const { location, monitoring } = useAdapters();
  const isGranted = useSelector(selectLocationPermission) === 'granted';

  useEffect(() => {
    let hasAsked = false;
    return location.watchPermission((permission) => {
      dispatch(locationPermissionChanged(permission));
      if (permission === 'undetermined' && !hasAsked) {
        hasAsked = true;
        location.requestPermission().catch(monitoring.reportError);
      }
    });
  }, [dispatch, location, monitoring]);

  useEffect(
    () =>
      isGranted ? location.watchPosition((fix) => dispatch(devicePositionChanged(fix))) : undefined,
    [dispatch, location, isGranted],
  );
}

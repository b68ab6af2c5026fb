import { useEffect, useEffectEvent } from 'react';
import type { MapAdapter, MapViewProps } from '../../src/adapters/map/map-adapter.ts';
import type { FakeDevice } from './fake-device.ts';

/** Returns a map that reports a load error while the device's `isMapFailing` is set. */
export function addMapFailure(device: FakeDevice, map: MapAdapter): MapAdapter {
  function MapView(props: MapViewProps) {
    const reportFailure = useEffectEvent((isFailing: boolean) => {
      if (isFailing) {
        props.onLoadError();
      }
    });
    useEffect(() => device.watchValue('isMapFailing', (isFailing) => reportFailure(isFailing)), []);
    return <map.MapView {...props} />;
  }
  return { ...map, MapView };
}

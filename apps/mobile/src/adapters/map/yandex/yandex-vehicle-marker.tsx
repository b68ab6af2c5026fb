import { LOCATION_REPORT_INTERVAL_MS } from '@mobility/domain';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import vehicleImage from '../../../../assets/map/vehicle.png';
import type { VehicleMarkerProps } from '../map-adapter.ts';
import { Marker, toYamapPoint, type YamapMarkerRef, Z_INDEXES } from './yamap.ts';

const TURN_DURATION_MS = 600;

/** Android runs commands before pending mounts, and a command fails without a mounted placemark. */
const COMMAND_DELAY_MS = 100;

/** Returns the angle that equals `heading` modulo 360 and is nearest to `rotation`. */
function findNearestRotation(rotation: number, heading: number): number {
  return heading + 360 * Math.round((rotation - heading) / 360);
}

export function YandexVehicleMarker({ position, heading }: VehicleMarkerProps): ReactElement {
  const { lat, lng } = position;
  const markerRef = useRef<YamapMarkerRef>(null);
  const rotationRef = useRef(0);
  // A change of any prop makes the marker jump to `point`, so later positions are commands.
  const [initialPoint] = useState(() => toYamapPoint(position));

  useEffect(() => {
    const timer = setTimeout(() => {
      rotationRef.current = findNearestRotation(rotationRef.current, heading);
      markerRef.current?.animatedRotateTo(rotationRef.current, TURN_DURATION_MS);
      markerRef.current?.animatedMoveTo(toYamapPoint({ lat, lng }), LOCATION_REPORT_INTERVAL_MS);
    }, COMMAND_DELAY_MS);
    return () => clearTimeout(timer);
  }, [heading, lat, lng]);

  return (
    <Marker
      ref={markerRef}
      point={initialPoint}
      source={vehicleImage}
      zIndex={Z_INDEXES.vehicle}
      rotated
    />
  );
}

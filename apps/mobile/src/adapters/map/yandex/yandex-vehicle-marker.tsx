import { LOCATION_REPORT_INTERVAL_MS } from '@mobility/domain';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import vehicleImage from '../../../../assets/map/vehicle.png';
import type { VehicleMarkerProps } from '../map-adapter.ts';
import { Marker, toYamapPoint, type YamapMarkerRef, Z_INDEXES } from './yamap.ts';

const DURATIONS_MS = { turn: 600, move: LOCATION_REPORT_INTERVAL_MS };

/** Not 0, because iOS divides a movement by its number of frames. */
const REDUCED_DURATIONS_MS = { turn: 50, move: 50 };

/** Android runs commands before pending mounts, and a command fails without a mounted placemark. */
const COMMAND_DELAY_MS = 100;

/** Returns the angle that equals `heading` modulo 360 and is nearest to `rotation`. */
function findNearestRotation(rotation: number, heading: number): number {
  return heading + 360 * Math.round((rotation - heading) / 360);
}

export function YandexVehicleMarker({ position, heading }: VehicleMarkerProps): ReactElement {
  const { lat, lng } = position;
  const durationsMs = useReducedMotion() ? REDUCED_DURATIONS_MS : DURATIONS_MS;
  const markerRef = useRef<YamapMarkerRef>(null);
  const rotationRef = useRef(0);
  // A change of any prop makes the marker jump to `point`, so later positions are commands.
  const [initialPoint] = useState(() => toYamapPoint(position));

  useEffect(() => {
    const timer = setTimeout(() => {
      rotationRef.current = findNearestRotation(rotationRef.current, heading);
      markerRef.current?.animatedRotateTo(rotationRef.current, durationsMs.turn);
      markerRef.current?.animatedMoveTo(toYamapPoint({ lat, lng }), durationsMs.move);
    }, COMMAND_DELAY_MS);
    return () => clearTimeout(timer);
  }, [durationsMs, heading, lat, lng]);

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

import type { Coordinates } from '@mobility/domain';
import { useEffect, useState } from 'react';
import type { MapCamera } from '../../adapters/map/map-adapter.ts';
import { useAppNavigation } from '../../navigation/routes.ts';

const STREET_ZOOM = 14.5;

interface FollowingCamera {
  camera: MapCamera;
  startFollowing: () => void;
  stopFollowing: () => void;
}

/** Follows `center` until the user moves the map, and again when the user returns to the screen. */
export function useFollowingCamera(center: Coordinates, zoom = STREET_ZOOM): FollowingCamera {
  const navigation = useAppNavigation();
  const [camera, setCamera] = useState({ type: 'center' as const, center, zoom });
  const [isFollowing, setIsFollowing] = useState(true);
  if (isFollowing && (camera.center !== center || camera.zoom !== zoom)) {
    setCamera({ ...camera, center, zoom });
  }

  function startFollowing(): void {
    setCamera({ ...camera, center, zoom });
    setIsFollowing(true);
  }

  useEffect(() => navigation.addListener('focus', startFollowing));

  return { camera, startFollowing, stopFollowing: () => setIsFollowing(false) };
}

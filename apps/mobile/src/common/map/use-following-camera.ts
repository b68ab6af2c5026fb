import type { Coordinates } from '@mobility/domain';
import { useEffect, useState } from 'react';
import type { MapCamera } from '../../adapters/map/map-adapter.ts';
import { useAppNavigation } from '../../navigation/routes.ts';

const FOLLOWING_ZOOM = 14.5;

interface FollowingCamera {
  camera: MapCamera;
  startFollowing: () => void;
  stopFollowing: () => void;
}

/** Follows `center` until the user moves the map, and again when the user returns to the screen. */
export function useFollowingCamera(center: Coordinates): FollowingCamera {
  const navigation = useAppNavigation();
  const [camera, setCamera] = useState({ type: 'center' as const, center, zoom: FOLLOWING_ZOOM });
  const [isFollowing, setIsFollowing] = useState(true);
  if (isFollowing && camera.center !== center) {
    setCamera({ ...camera, center });
  }

  function startFollowing(): void {
    setCamera({ ...camera, center });
    setIsFollowing(true);
  }

  useEffect(() => navigation.addListener('focus', startFollowing));

  return { camera, startFollowing, stopFollowing: () => setIsFollowing(false) };
}

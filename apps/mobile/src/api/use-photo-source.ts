import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useAdapters } from '../adapters/adapters.ts';
import { selectToken } from '../state/token-slice.ts';

/** Returns the expo-image source of `GET /photos/:id`, which requires the session token. */
export function usePhotoSource(photoId: string | null | undefined): ImageSource | null {
  const { serverUrl } = useAdapters();
  const token = useSelector(selectToken);
  return useMemo(
    () =>
      photoId && token
        ? { uri: `${serverUrl}/photos/${photoId}`, headers: { Authorization: `Bearer ${token}` } }
        : null,
    [photoId, serverUrl, token],
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../adapters/adapters.ts';
import type {
  PhotoSource,
  PhotoSubject,
} from '../../../adapters/photo-picker/photo-picker-adapter.ts';
import { useToast } from '../../../ui/toast.tsx';
import { useUploadPhotoMutation } from '../driver-account-endpoints.ts';

interface UploadState {
  uri: string;
  status: 'uploading' | 'uploaded' | 'failed';
  error?: unknown;
}

interface PhotoUpload {
  /** Null until the user has picked a photo. */
  upload: UploadState | null;
  sentFraction: number;
  isCameraDenied: boolean;
  pickPhoto: (source: PhotoSource) => Promise<void>;
  sendPhoto: (uri: string) => Promise<void>;
}

/** Calls `onPhotoIdChange` with an empty id when an upload starts, and with its id when it succeeds. */
export function usePhotoUpload(
  subject: PhotoSubject,
  onPhotoIdChange: (photoId: string) => void,
): PhotoUpload {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { photoPicker, monitoring } = useAdapters();
  const [uploadPhoto] = useUploadPhotoMutation();
  const [upload, setUpload] = useState<UploadState | null>(null);
  const [sentFraction, setSentFraction] = useState(0);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function sendPhoto(uri: string): Promise<void> {
    setUpload({ uri, status: 'uploading' });
    setSentFraction(0);
    onPhotoIdChange('');
    try {
      const bytes = await photoPicker.readPhoto(uri);
      const { id } = await uploadPhoto({
        bytes,
        contentType: 'image/jpeg',
        onProgress: setSentFraction,
      }).unwrap();
      onPhotoIdChange(id);
      setUpload({ uri, status: 'uploaded' });
    } catch (error) {
      setUpload({ uri, status: 'failed', error });
    }
  }

  async function pickPhoto(source: PhotoSource): Promise<void> {
    try {
      const result = await photoPicker.pickPhoto(source, subject);
      setIsCameraDenied(result.status === 'denied');
      if (result.status === 'picked') {
        await sendPhoto(result.uri);
      }
    } catch (error) {
      monitoring.reportError(error);
      showToast(t('driverAccount.photos.pickFailed'), 'danger');
    }
  }

  return { upload, sentFraction, isCameraDenied, pickPhoto, sendPhoto };
}

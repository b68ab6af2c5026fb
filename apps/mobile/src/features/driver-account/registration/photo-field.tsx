import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type {
  PhotoSource,
  PhotoSubject,
} from '../../../adapters/photo-picker/photo-picker-adapter.ts';
import { usePhotoSource } from '../../../api/use-photo-source.ts';
import { Column } from '../../../ui/column.tsx';
import { FieldError } from '../../../ui/field-error.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { ModalSheet } from '../../../ui/modal-sheet.tsx';
import { useSheet } from '../../../ui/use-sheet.ts';
import { CameraDeniedBanner } from './camera-denied-banner.tsx';
import { PhotoCard } from './photo-card.tsx';
import { UploadErrorBanner } from './upload-error-banner.tsx';
import { usePhotoUpload } from './use-photo-upload.ts';
import { PHOTO_FIELD_NAMES, type RegistrationControl } from './use-registration-form.ts';

interface PhotoFieldProps {
  control: RegistrationControl;
  subject: PhotoSubject;
}

/** Picks a photo and uploads it at once. The field's value is the id of the uploaded photo. */
export function PhotoField({ control, subject }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { field, fieldState } = useController({ control, name: PHOTO_FIELD_NAMES[subject] });
  const { upload, sentFraction, isCameraDenied, pickPhoto, sendPhoto } = usePhotoUpload(
    subject,
    field.onChange,
  );
  const storedSource = usePhotoSource(field.value);
  const status = upload?.status ?? (storedSource ? 'uploaded' : 'empty');

  function chooseSource(source: PhotoSource): void {
    sheet.close();
    void pickPhoto(source);
  }

  return (
    <Column gap="sm">
      <PhotoCard
        subject={subject}
        status={status}
        sentFraction={sentFraction}
        source={upload ? { uri: upload.uri } : storedSource}
        isInvalid={fieldState.invalid}
        onPress={sheet.open}
      />
      {fieldState.invalid && status === 'empty' && (
        <FieldError message={t('driverAccount.photos.required')} />
      )}
      {fieldState.invalid && status === 'uploading' && (
        <FieldError message={t('driverAccount.photos.stillUploading')} />
      )}
      {upload?.status === 'failed' && (
        <UploadErrorBanner error={upload.error} onRetry={() => void sendPhoto(upload.uri)} />
      )}
      {isCameraDenied && <CameraDeniedBanner />}
      <ModalSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t(`driverAccount.photos.${subject}.title`)}
        subtitle={t(`driverAccount.photos.${subject}.hint`)}
        gap="none"
      >
        <ListRow
          icon={Camera}
          title={t('driverAccount.photos.camera')}
          onPress={() => chooseSource('camera')}
        />
        <ListRow
          icon={Images}
          title={t('driverAccount.photos.gallery')}
          onPress={() => chooseSource('gallery')}
        />
      </ModalSheet>
    </Column>
  );
}

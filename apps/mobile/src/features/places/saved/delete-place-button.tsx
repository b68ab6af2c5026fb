import type { SavedPlace } from '@mobility/domain';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../api/use-error-message.ts';
import { formatAddress } from '../../../i18n/format-address.ts';
import { ConfirmSheet } from '../../../ui/confirm-sheet.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { useSheet } from '../../../ui/use-sheet.ts';
import { useDeleteSavedPlaceMutation } from '../place-endpoints.ts';
import { formatSavedPlaceName } from './format-saved-place-name.ts';

interface DeletePlaceButtonProps {
  place: SavedPlace;
  onDeleted: () => void;
}

export function DeletePlaceButton({ place, onDeleted }: DeletePlaceButtonProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const sheet = useSheet();
  const [deleteSavedPlace, deletion] = useDeleteSavedPlaceMutation();

  async function confirmDeletion(): Promise<void> {
    const { error } = await deleteSavedPlace(place.id);
    if (!error) {
      sheet.close();
      onDeleted();
    }
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={t('places.saved.delete')}
        variant="plain"
        color="danger"
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('places.saved.deleteTitle')}
        message={`${formatSavedPlaceName(t, place)} · ${formatAddress(t, place.address)}`}
        confirmLabel={t('common.actions.delete')}
        isDestructive
        isLoading={deletion.isLoading}
        error={deletion.isError ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => void confirmDeletion()}
      />
    </>
  );
}

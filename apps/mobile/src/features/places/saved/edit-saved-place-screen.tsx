import { arktypeResolver } from '@hookform/resolvers/arktype';
import { savedPlaceSchema, type SavePlaceRequest } from '@mobility/domain';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../adapters/adapters.ts';
import { useWriteErrorToast } from '../../../api/use-write-error-toast.ts';
import { formatAddress } from '../../../i18n/format-address.ts';
import { DiscardSheet } from '../../../navigation/discard-sheet.tsx';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { useDiscardPrompt } from '../../../navigation/use-discard-prompt.ts';
import { Button } from '../../../ui/button.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { SelectField } from '../../../ui/select-field.tsx';
import { useToast } from '../../../ui/toast.tsx';
import { useListSavedPlacesQuery, useSavePlaceMutation } from '../place-endpoints.ts';
import { DeletePlaceButton } from './delete-place-button.tsx';
import { PointPreview } from './point-preview.tsx';
import { SavedPlaceFields } from './saved-place-fields.tsx';

const formSchema = savedPlaceSchema.narrow(
  ({ kind, name }, context) =>
    kind !== 'other' ||
    name.trim() !== '' ||
    context.reject({ path: ['name'], expected: 'non-empty' }),
);

export function EditSavedPlaceScreen({
  navigation,
  route,
}: ScreenProps<'EditSavedPlace'>): ReactElement {
  const { kind, savedPlaceId, address } = route.params;
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { createUuid } = useAdapters();
  const showWriteError = useWriteErrorToast();
  const [savePlace, { isLoading }] = useSavePlaceMutation();
  const [id] = useState(() => savedPlaceId ?? createUuid());
  const savedPlace = useListSavedPlacesQuery().data?.find((place) => place.id === savedPlaceId);
  const { control, handleSubmit, formState } = useForm({
    resolver: arktypeResolver(formSchema),
    defaultValues: {
      kind,
      name: savedPlace?.name ?? '',
      address: { entranceNote: '', ...address },
    },
  });
  const [isFinished, setIsFinished] = useState(false);
  const discardPrompt = useDiscardPrompt(formState.isDirty && !isFinished);

  // An effect, so that the discard prompt is disabled before the screen closes.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function closeWithToast(message: string): void {
    showToast(message, 'success');
    setIsFinished(true);
  }

  async function submitPlace(values: SavePlaceRequest): Promise<void> {
    // The route holds the point, which can change after the form has read its default values.
    const { entranceNote } = values.address;
    const { error } = await savePlace({ ...values, id, address: { ...address, entranceNote } });
    if (error) {
      showWriteError(error);
    } else {
      closeWithToast(t('places.saved.savedToast'));
    }
  }

  return (
    <Screen
      title={t(savedPlaceId ? `places.kinds.${kind}` : `places.add.${kind}`)}
      onBack={() => navigation.goBack()}
      headerAction={
        savedPlace && (
          <DeletePlaceButton
            place={savedPlace}
            onDeleted={() => closeWithToast(t('places.saved.deletedToast'))}
          />
        )
      }
      footer={
        <Button
          label={t('common.actions.save')}
          isLoading={isLoading}
          onPress={() => void handleSubmit(submitPlace)()}
        />
      }
    >
      <PointPreview point={address} />
      <SelectField
        label={t('places.saved.address')}
        value={formatAddress(t, address)}
        onPress={() =>
          navigation.push('PlaceSearch', { purpose: { type: 'savedPlace', kind, savedPlaceId } })
        }
      />
      <SavedPlaceFields kind={kind} control={control} />
      <DiscardSheet {...discardPrompt} title={t('places.saved.discardTitle')} />
    </Screen>
  );
}

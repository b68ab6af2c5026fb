import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { mapRetried } from '../../../common/map/map-slice.ts';
import { type PlacePurpose, useAppNavigation } from '../../../navigation/routes.ts';
import { Button } from '../../../ui/button.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { Screen } from '../../../ui/screen.tsx';

/** Replaces the pin selection after the map provider has failed. */
export function PinUnavailableScreen({ purpose }: { purpose: PlacePurpose }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  return (
    <Screen
      onBack={() => navigation.goBack()}
      footer={
        <Button
          label={t('places.pin.searchInstead')}
          onPress={() => navigation.popTo('PlaceSearch', { purpose })}
        />
      }
    >
      <EmptyState
        illustration="locationDenied"
        title={t('device.mapUnavailable')}
        message={t('places.pin.unavailableMessage')}
        action={{ label: t('device.reloadMap'), onPress: () => dispatch(mapRetried()) }}
      />
    </Screen>
  );
}

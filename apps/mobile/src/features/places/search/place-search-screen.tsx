import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { Screen } from '../../../ui/screen.tsx';
import { getStopKind } from '../place-purpose.ts';
import { PlaceSearchForm } from './place-search-form.tsx';
import { PlaceSearchTitle } from './place-search-title.tsx';

export function PlaceSearchScreen({ navigation, route }: ScreenProps<'PlaceSearch'>): ReactElement {
  const { purpose } = route.params;
  return (
    <Screen
      onBack={() => navigation.goBack()}
      headerContent={<PlaceSearchTitle purpose={purpose} />}
      body="list"
    >
      {/* The key empties the query when the user moves to the other stop. */}
      <PlaceSearchForm
        key={getStopKind(purpose)}
        purpose={purpose}
        onPurposeChange={(nextPurpose) => navigation.setParams({ purpose: nextPurpose })}
      />
    </Screen>
  );
}

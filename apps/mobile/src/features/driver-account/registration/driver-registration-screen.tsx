import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { QueryErrorState } from '../../../common/lists/query-error-state.tsx';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { selectUser } from '../../../state/session-slice.ts';
import { ListSkeleton } from '../../../ui/list-skeleton.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { useGetDriverQuery } from '../../driver/driver-endpoints.ts';
import { RegistrationForm } from './registration-form.tsx';

export function DriverRegistrationScreen({
  navigation,
}: ScreenProps<'DriverRegistration'>): ReactElement {
  const isRegistered = useSelector(selectUser)?.role === 'driver';
  const query = useGetDriverQuery(undefined, { skip: !isRegistered });

  if (isRegistered && !query.data) {
    return (
      <Screen onBack={() => navigation.goBack()}>
        {query.isError ? <QueryErrorState query={query} /> : <ListSkeleton leading="thumbnail" />}
      </Screen>
    );
  }
  return <RegistrationForm driver={query.data} />;
}

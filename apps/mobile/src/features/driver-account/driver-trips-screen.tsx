import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';
import { PastOrderList } from '../history/past-order-list.tsx';

export function DriverTripsScreen({ navigation }: ScreenProps<'DriverTrips'>): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('driverAccount.trips.title')} onBack={() => navigation.goBack()} body="list">
      <PastOrderList
        role="driver"
        emptyState={
          <EmptyState
            illustration="noTrips"
            title={t('history.emptyTitle')}
            message={t('driverAccount.trips.emptyMessage')}
            action={{
              label: t('driverAccount.backToMap'),
              onPress: () => navigation.popToTop(),
            }}
          />
        }
      />
    </Screen>
  );
}

import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { ListRow } from '../../../ui/list-row.tsx';

export function TripsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={ReceiptText}
      title={t('driverAccount.trips.title')}
      subtitle={t('driverAccount.earnings.tripsHint')}
      hasChevron
      onPress={() => navigation.navigate('DriverTrips')}
    />
  );
}

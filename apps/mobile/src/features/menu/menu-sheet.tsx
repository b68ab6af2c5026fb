import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { formatInternationalPhone } from '../../i18n/format-international-phone.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { selectMode, selectUser } from '../../state/session-slice.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Column } from '../../ui/column.tsx';
import { Divider } from '../../ui/divider.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { ModalSheet } from '../../ui/modal-sheet.tsx';
import { ModeCard } from './mode-card.tsx';

const ITEMS_BY_MODE = {
  customer: [
    { routeName: 'Wallet', icon: Wallet },
    { routeName: 'History', icon: ReceiptText },
    { routeName: 'SavedPlaces', icon: Star },
    { routeName: 'Settings', icon: Settings },
  ],
  driver: [
    { routeName: 'Earnings', icon: ChartColumn },
    { routeName: 'DriverTrips', icon: ReceiptText },
    { routeName: 'ScheduledJobs', icon: CalendarClock },
    { routeName: 'Settings', icon: Settings },
  ],
} as const;

interface MenuSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function MenuSheet({ isOpen, onClose }: MenuSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useSelector(selectUser);
  const mode = useSelector(selectMode);
  if (!user) {
    return null;
  }

  return (
    <ModalSheet isOpen={isOpen} onClose={onClose} title={t('home.menu.title')} gap="sm">
      <ListRow
        leading={<Avatar name={user.name} />}
        title={user.name}
        subtitle={formatInternationalPhone(user.phone)}
      />
      <Divider />
      <Column>
        {ITEMS_BY_MODE[mode].map(({ routeName, icon }) => (
          <ListRow
            key={routeName}
            icon={icon}
            title={t(`home.menu.${routeName}`)}
            hasChevron
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </Column>
      <ModeCard isRegisteredDriver={user.role === 'driver'} />
    </ModalSheet>
  );
}

import { formatSignedMoney, type LedgerEntry } from '@mobility/domain';
import { compact } from 'es-toolkit';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleX from 'lucide-react-native/icons/circle-x';
import Gift from 'lucide-react-native/icons/gift';
import Landmark from 'lucide-react-native/icons/landmark';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatOrderReference } from '../../../common/orders/order-labels.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { ListRow } from '../../../ui/list-row.tsx';

const REASON_ICONS = {
  bonus_fare: { icon: Gift, iconTone: 'bonus' },
  cancel_fee: { icon: CircleX, iconTone: 'neutral' },
  fee_collected: { icon: Banknote, iconTone: 'neutral' },
  settlement: { icon: Landmark, iconTone: 'accent' },
  reversal: { icon: Undo2, iconTone: 'warning' },
} as const;

export function LedgerEntryRow({ entry }: { entry: LedgerEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useAppNavigation();
  const { reason, amount, orderId, order, createdAt } = entry;

  return (
    <ListRow
      {...REASON_ICONS[reason]}
      title={t(`driverAccount.ledger.reasons.${reason}`)}
      subtitle={compact([formatTime(createdAt), order && formatOrderReference(t, order)]).join(
        ' · ',
      )}
      subtitleLineCount={1}
      value={formatSignedMoney(amount)}
      valueColor={amount > 0 ? 'success' : 'textPrimary'}
      onPress={orderId ? () => navigation.navigate('OrderDetail', { orderId }) : undefined}
    />
  );
}

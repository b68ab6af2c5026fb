import WalletIcon from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { ListRow } from '../../../ui/list-row.tsx';
import { formatLedgerBalance } from './format-ledger-balance.ts';

export function LedgerBalanceRow({ owedAmount }: { owedAmount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { label, caption, amount } = formatLedgerBalance(t, owedAmount);

  return (
    <ListRow
      icon={WalletIcon}
      title={label}
      subtitle={caption}
      value={amount}
      hasChevron
      onPress={() => navigation.navigate('DriverLedger')}
    />
  );
}

import { formatMoney } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../navigation/routes.ts';
import { selectUser } from '../../state/session-slice.ts';
import { BalanceChip } from '../../ui/balance-chip.tsx';
import { useGetWalletQuery } from '../wallet/wallet-endpoints.ts';

export function WalletChip(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useSelector(selectUser);
  const { data: wallet } = useGetWalletQuery();
  const amount = formatMoney(wallet?.bonusBalance ?? user?.bonusBalance ?? 0);
  return (
    <BalanceChip
      amount={amount}
      label={t('home.balance', { amount })}
      onPress={() => navigation.navigate('Wallet')}
    />
  );
}

import { MINUTE_MS, REWARD_PERCENT } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../common/lists/paged-list.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useServerTime } from '../../state/use-server-time.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';
import { BonusTransactionRow } from './bonus-transaction-row.tsx';
import { useGetWalletQuery, useListBonusTransactionsInfiniteQuery } from './wallet-endpoints.ts';
import { WalletSummary } from './wallet-summary.tsx';

export function WalletScreen({ navigation }: ScreenProps<'Wallet'>): ReactElement {
  const { t } = useTranslation();
  const now = useServerTime(MINUTE_MS);
  const walletQuery = useGetWalletQuery();
  const transactionsQuery = useListBonusTransactionsInfiniteQuery();

  return (
    <Screen title={t('wallet.title')} onBack={() => navigation.goBack()} body="list">
      <PagedList
        query={transactionsQuery}
        getKey={(transaction) => transaction.id}
        renderItem={(transaction) => <BonusTransactionRow transaction={transaction} now={now} />}
        header={<WalletSummary wallet={walletQuery.data} />}
        onRefresh={walletQuery.refetch}
        emptyState={
          <EmptyState
            isCompact
            illustration="emptyWallet"
            title={t('wallet.emptyTitle')}
            message={t('wallet.emptyMessage', { percent: REWARD_PERCENT })}
            action={{ label: t('wallet.emptyAction'), onPress: () => navigation.popToTop() }}
          />
        }
      />
    </Screen>
  );
}

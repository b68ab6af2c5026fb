import { MINUTE_MS } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DayHeading } from '../../../common/lists/day-heading.tsx';
import { PagedList } from '../../../common/lists/paged-list.tsx';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { useServerTime } from '../../../state/use-server-time.ts';
import { BalanceCard, BalanceCardSkeleton } from '../../../ui/balance-card.tsx';
import { Column } from '../../../ui/column.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { ListSkeleton } from '../../../ui/list-skeleton.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Skeleton } from '../../../ui/skeleton.tsx';
import { useGetEarningsQuery } from '../../driver/driver-endpoints.ts';
import { formatLedgerBalance } from '../../driver/earnings/format-ledger-balance.ts';
import { useCurrentCityDate } from '../../driver/earnings/use-current-city-date.ts';
import { useListLedgerEntriesInfiniteQuery } from '../driver-account-endpoints.ts';
import { LedgerEntryRow } from './ledger-entry-row.tsx';

export function DriverLedgerScreen({ navigation }: ScreenProps<'DriverLedger'>): ReactElement {
  const { t } = useTranslation();
  const now = useServerTime(MINUTE_MS);
  const earningsQuery = useGetEarningsQuery(useCurrentCityDate());
  const entriesQuery = useListLedgerEntriesInfiniteQuery();

  const header = (
    <Column paddingY="xs">
      {earningsQuery.data && (
        <BalanceCard {...formatLedgerBalance(t, earningsQuery.data.owedAmount)} />
      )}
      {earningsQuery.isLoading && <BalanceCardSkeleton />}
    </Column>
  );

  return (
    <Screen title={t('driverAccount.ledger.title')} onBack={() => navigation.goBack()} body="list">
      <PagedList
        query={entriesQuery}
        getKey={(entry) => entry.id}
        renderItem={(entry, previousEntry) => (
          <>
            <DayHeading time={entry.createdAt} previousTime={previousEntry?.createdAt} now={now} />
            <LedgerEntryRow entry={entry} />
          </>
        )}
        header={header}
        skeleton={
          <Column gap="sm" paddingY="lg">
            <Skeleton width="30%" height={20} />
            <ListSkeleton />
          </Column>
        }
        onRefresh={earningsQuery.refetch}
        emptyState={
          <EmptyState
            isCompact
            illustration="emptyWallet"
            title={t('driverAccount.ledger.emptyTitle')}
            message={t('driverAccount.ledger.emptyMessage')}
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

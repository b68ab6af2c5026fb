import { fromCityTime, getCityDate, MINUTE_MS, toCityTime } from '@mobility/domain';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryErrorState } from '../../../common/lists/query-error-state.tsx';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { useServerTime } from '../../../state/use-server-time.ts';
import { Column } from '../../../ui/column.tsx';
import { Divider } from '../../../ui/divider.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { useIsShortScreen } from '../../../ui/use-is-short-screen.ts';
import { usePullToRefresh } from '../../../ui/use-pull-to-refresh.ts';
import { useGetEarningsQuery } from '../../driver/driver-endpoints.ts';
import { LedgerBalanceRow } from '../../driver/earnings/ledger-balance-row.tsx';
import { TripsRow } from '../../driver/earnings/trips-row.tsx';
import { WeekSelector } from './week-selector.tsx';
import { WeekSummary, WeekSummarySkeleton } from './week-summary.tsx';

export function EarningsScreen({ navigation }: ScreenProps<'Earnings'>): ReactElement {
  const { t } = useTranslation();
  const now = useServerTime(MINUTE_MS);
  const isShortScreen = useIsShortScreen();
  const [weekOffset, setWeekOffset] = useState(0);
  const weekStart = fromCityTime(addWeeks(startOfISOWeek(toCityTime(now)), weekOffset));
  // The current week is requested by today's date, to share its cache entry with Driver home.
  const query = useGetEarningsQuery(getCityDate(weekOffset === 0 ? now : weekStart));
  const pullToRefresh = usePullToRefresh(query.refetch);

  function renderWeek(): ReactElement {
    if (query.currentData) {
      return <WeekSummary key={weekOffset} days={query.currentData.days} now={now} />;
    }
    return query.isError ? (
      <QueryErrorState query={query} isCompact={isShortScreen} />
    ) : (
      <WeekSummarySkeleton />
    );
  }

  return (
    <Screen
      title={t('driverAccount.earnings.title')}
      onBack={() => navigation.goBack()}
      {...pullToRefresh}
    >
      <WeekSelector weekStart={weekStart} weekOffset={weekOffset} onChange={setWeekOffset} />
      <Column justify="center" style={styles.week}>
        {renderWeek()}
      </Column>
      <Column>
        <Divider marginY="xs" />
        {query.data && <LedgerBalanceRow owedAmount={query.data.owedAmount} />}
        <TripsRow />
      </Column>
    </Screen>
  );
}

// The rows below the week keep their position in every state.
const styles = StyleSheet.create({ week: { flexGrow: 1 } });

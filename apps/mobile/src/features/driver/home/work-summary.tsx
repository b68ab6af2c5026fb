import { MINUTE_MS } from '@mobility/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Column } from '../../../ui/column.tsx';
import { Divider } from '../../../ui/divider.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { ListSkeleton } from '../../../ui/list-skeleton.tsx';
import { useGetEarningsQuery, useListJobsInfiniteQuery } from '../driver-endpoints.ts';
import { LedgerBalanceRow } from '../earnings/ledger-balance-row.tsx';
import { useCurrentCityDate } from '../earnings/use-current-city-date.ts';
import { TodaySummary, TodaySummarySkeleton } from './today-summary.tsx';

/** No event announces a new job. */
const JOB_POLLING = { pollingInterval: 5 * MINUTE_MS, skipPollingIfUnfocused: true };

function JobsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data, hasNextPage } = useListJobsInfiniteQuery('available', JOB_POLLING);
  const loadedCount = data?.pages.flatMap((page) => page.items).length ?? 0;
  const jobCount = hasNextPage ? `${loadedCount}+` : String(loadedCount);
  return (
    <ListRow
      icon={CalendarClock}
      title={t('driver.home.jobs')}
      subtitle={
        loadedCount > 0 ? t('driver.home.jobsAvailable', { jobCount }) : t('driver.home.jobsHint')
      }
      hasChevron
      onPress={() => navigation.navigate('ScheduledJobs')}
    />
  );
}

export function WorkSummary(): ReactElement {
  const { t } = useTranslation();
  const today = useCurrentCityDate();
  const { data: earnings, isError, isFetching, refetch } = useGetEarningsQuery(today);
  const placeholder = isError ? (
    <Banner
      tone="warning"
      title={t('driver.home.earningsFailed')}
      action={{ label: t('common.actions.retry'), onPress: () => void refetch() }}
    />
  ) : (
    <TodaySummarySkeleton />
  );
  return (
    <>
      {earnings ? <TodaySummary earnings={earnings} date={today} /> : placeholder}
      <Column>
        <Divider marginY="xs" />
        <JobsRow />
        {earnings && <LedgerBalanceRow owedAmount={earnings.owedAmount} />}
        {!earnings && isFetching && <ListSkeleton rowCount={1} />}
      </Column>
    </>
  );
}

import { MINUTE_MS, type ScheduledJob } from '@mobility/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DayHeading } from '../../../common/lists/day-heading.tsx';
import { PagedList } from '../../../common/lists/paged-list.tsx';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { useServerTime } from '../../../state/use-server-time.ts';
import { Column } from '../../../ui/column.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { useSheet } from '../../../ui/use-sheet.ts';
import { useListJobsInfiniteQuery } from '../../driver/driver-endpoints.ts';
import { JobCard } from './job-card.tsx';
import { JobListSkeleton } from './job-list-skeleton.tsx';
import { JobSheet } from './job-sheet.tsx';

const JOB_STATUSES = ['available', 'claimed'] as const;

export function ScheduledJobsScreen({ navigation }: ScreenProps<'ScheduledJobs'>): ReactElement {
  const { t } = useTranslation();
  const now = useServerTime(MINUTE_MS);
  const sheet = useSheet();
  const [status, setStatus] = useState<(typeof JOB_STATUSES)[number]>('available');
  // The job stays selected while its sheet closes.
  const [selectedJob, setSelectedJob] = useState<ScheduledJob | null>(null);
  const query = useListJobsInfiniteQuery(status);

  function openJob(job: ScheduledJob): void {
    setSelectedJob(job);
    sheet.open();
  }

  const emptyState = (
    <EmptyState
      illustration="calendar"
      title={t(`driverAccount.jobs.${status}.emptyTitle`)}
      message={t(`driverAccount.jobs.${status}.emptyMessage`)}
      action={{
        label: t(`driverAccount.jobs.${status}.emptyAction`),
        isLoading: query.isFetching,
        onPress: () => (status === 'claimed' ? setStatus('available') : void query.refetch()),
      }}
    />
  );

  return (
    <Screen title={t('driverAccount.jobs.title')} onBack={() => navigation.goBack()} body="list">
      <Column paddingX="lg">
        <SegmentedControl
          label={t('driverAccount.jobs.title')}
          options={JOB_STATUSES.map((value) => ({
            value,
            label: t(`driverAccount.jobs.${value}.tab`),
          }))}
          value={status}
          onChange={setStatus}
        />
      </Column>
      <PagedList
        key={status}
        query={query}
        getKey={(job) => job.orderId}
        renderItem={(job, previousJob) => (
          <>
            <DayHeading time={job.scheduledAt} previousTime={previousJob?.scheduledAt} now={now} />
            <JobCard job={job} onPress={() => openJob(job)} />
          </>
        )}
        emptyState={emptyState}
        skeleton={<JobListSkeleton />}
      />
      {selectedJob && (
        <JobSheet job={selectedJob} now={now} isOpen={sheet.isOpen} onClose={sheet.close} />
      )}
    </Screen>
  );
}

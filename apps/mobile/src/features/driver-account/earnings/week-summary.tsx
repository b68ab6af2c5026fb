import { type DailyEarnings, formatMoney, getCityDate, getCityDayStart } from '@mobility/domain';
import { maxBy, sumBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Card } from '../../../ui/card.tsx';
import { Column } from '../../../ui/column.tsx';
import { DisplayAmount } from '../../../ui/display-amount.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { Row } from '../../../ui/row.tsx';
import { SkeletonGroup } from '../../../ui/skeleton-group.tsx';
import { Skeleton } from '../../../ui/skeleton.tsx';
import { Text } from '../../../ui/text.tsx';
import { useIsShortScreen } from '../../../ui/use-is-short-screen.ts';
import { WeekChart } from '../../driver/earnings/week-chart.tsx';

const SKELETON_BAR_FRACTIONS = [0.5, 0.75, 0.4, 1, 0.8, 0.6, 0.3];

function useMaxBarHeight(): number {
  return useIsShortScreen() ? 80 : 208;
}

export function WeekSummary({ days, now }: { days: DailyEarnings[]; now: Date }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDayHeading } = useFormatters();
  const isShortScreen = useIsShortScreen();
  const maxBarHeight = useMaxBarHeight();
  const [selectedDate, setSelectedDate] = useState(() => getCityDate(now));
  const selectedDay =
    days.find(({ date }) => date === selectedDate) ?? maxBy(days, (day) => day.amount);
  const totalAmount = sumBy(days, (day) => day.amount);

  if (!selectedDay || totalAmount === 0) {
    return (
      <EmptyState
        isCompact={isShortScreen}
        illustration="emptyWallet"
        title={t('driverAccount.earnings.emptyTitle')}
        message={t('driverAccount.earnings.emptyMessage')}
        action={{ label: t('driverAccount.backToMap'), onPress: () => navigation.popToTop() }}
      />
    );
  }

  return (
    <Column gap="lg">
      <Column>
        <DisplayAmount align="center">{formatMoney(totalAmount)}</DisplayAmount>
        <Text color="textSecondary" align="center">
          {t('common.units.trips', { count: sumBy(days, (day) => day.tripCount) })}
        </Text>
      </Column>
      <WeekChart
        days={days}
        selectedDate={selectedDay.date}
        maxBarHeight={maxBarHeight}
        onSelect={({ date }) => setSelectedDate(date)}
      />
      <Card paddingY="xs">
        <ListRow
          title={formatDayHeading(getCityDayStart(selectedDay.date), now)}
          subtitle={t('common.units.trips', { count: selectedDay.tripCount })}
          value={formatMoney(selectedDay.amount)}
        />
      </Card>
    </Column>
  );
}

export function WeekSummarySkeleton(): ReactElement {
  const maxBarHeight = useMaxBarHeight();
  return (
    <SkeletonGroup gap="lg">
      <Column gap="lg" align="center">
        <Skeleton width="55%" height={44} />
        <Skeleton width="20%" height={16} />
      </Column>
      <Row align="flex-end" paddingY="md">
        {SKELETON_BAR_FRACTIONS.map((fraction) => (
          <Skeleton key={fraction} height={fraction * maxBarHeight} />
        ))}
      </Row>
      <Skeleton height={68} radius="control" />
    </SkeletonGroup>
  );
}

import { type Earnings, formatMoney } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Column } from '../../../ui/column.tsx';
import { DisplayAmount } from '../../../ui/display-amount.tsx';
import { Row } from '../../../ui/row.tsx';
import { Skeleton } from '../../../ui/skeleton.tsx';
import { Text } from '../../../ui/text.tsx';
import { Touchable } from '../../../ui/touchable.tsx';
import { WeekChart } from '../earnings/week-chart.tsx';

const CHART_WIDTH = 168;

export function TodaySummary({
  earnings,
  date,
}: {
  earnings: Earnings;
  date: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { amount = 0, tripCount = 0 } = earnings.days.find((day) => day.date === date) ?? {};
  const title = t('driver.home.todaysEarnings');
  const trips = t('common.units.trips', { count: tripCount });
  return (
    <Touchable
      aria-label={`${title}, ${formatMoney(amount)}, ${trips}`}
      onPress={() => navigation.navigate('Earnings')}
    >
      <Row align="flex-end" justify="space-between" paddingY="xs">
        <Column>
          <Text variant="caption" color="textSecondary">
            {title}
          </Text>
          <DisplayAmount size="medium">{formatMoney(amount)}</DisplayAmount>
          <Text variant="caption" color="textSecondary">
            {trips}
          </Text>
        </Column>
        <Column flex={1} style={{ maxWidth: CHART_WIDTH }}>
          <WeekChart days={earnings.days} selectedDate={date} maxBarHeight={52} isCompact />
        </Column>
      </Row>
    </Touchable>
  );
}

export function TodaySummarySkeleton(): ReactElement {
  return (
    <Row align="flex-end" justify="space-between" paddingY="xs">
      <Column gap="sm">
        <Skeleton width={104} height={14} />
        <Skeleton width={136} height={32} />
        <Skeleton width={56} height={14} />
      </Column>
      <Skeleton width={CHART_WIDTH} height={76} />
    </Row>
  );
}

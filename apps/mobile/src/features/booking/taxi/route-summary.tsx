import type { Estimate } from '@mobility/domain';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Chip } from '../../../ui/chip.tsx';
import { Row } from '../../../ui/row.tsx';
import { Skeleton } from '../../../ui/skeleton.tsx';
import { Text } from '../../../ui/text.tsx';

const CONGESTION_TONES = { low: 'success', medium: 'warning', high: 'danger' } as const;

interface RouteSummaryProps {
  estimate: Estimate | undefined;
  onOpenForecast: () => void;
}

export function RouteSummary({ estimate, onOpenForecast }: RouteSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  if (!estimate) {
    return (
      <Row justify="space-between">
        <Skeleton width={132} height={20} />
        <Skeleton width={148} height={40} radius="full" />
      </Row>
    );
  }

  const { durationMin, distanceKm, congestion, isApproximate } = estimate;
  return (
    <Row justify="space-between" gap="xs" canWrap>
      <Text role="heading" variant="label">
        {formatDuration(durationMin)} · {formatDistance(distanceKm)}
      </Text>
      {congestion && !isApproximate ? (
        <Chip
          icon={ChartNoAxesColumn}
          tone={CONGESTION_TONES[congestion]}
          label={t(`booking.traffic.chips.${congestion}`)}
          aria-label={`${t('booking.traffic.title')}, ${t(`common.congestion.${congestion}`)}`}
          onPress={onOpenForecast}
        />
      ) : (
        <Chip
          icon={ChartNoAxesColumn}
          label={t('booking.traffic.title')}
          onPress={onOpenForecast}
        />
      )}
    </Row>
  );
}

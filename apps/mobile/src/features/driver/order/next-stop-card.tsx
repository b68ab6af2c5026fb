import type { Order } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectStablePosition } from '../../../common/location/location-slice.ts';
import { useLegProgress } from '../../../common/orders/use-leg-progress.ts';
import { formatAddress } from '../../../i18n/format-address.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Card } from '../../../ui/card.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { type StopKind, StopSymbol } from '../../../ui/stop-symbol.tsx';
import { Text } from '../../../ui/text.tsx';
import { NavigateButton } from '../navigation-app/navigate-button.tsx';

export function NextStopCard({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const progress = useLegProgress(order, useSelector(selectStablePosition));
  // While the driver waits at the pickup, the card already displays the whole trip ahead.
  const kind: StopKind = order.state !== 'accepted' && order.dropoff ? 'dropoff' : 'pickup';
  const leg = order.state === 'arrived' && order.dropoff ? order : progress;
  const stop = order[kind];
  const isReturn = order.service === 'rental' && order.state === 'in_progress';
  const stopName = isReturn ? t('driver.order.returnPoint') : t(`driver.order.stops.${kind}`);
  const legLength = leg && `${formatDuration(leg.durationMin)} · ${formatDistance(leg.distanceKm)}`;
  return (
    stop && (
      <Card isFloating paddingX="md" paddingY="xs">
        <ListRow
          leading={<StopSymbol kind={kind} />}
          title={formatAddress(t, stop)}
          subtitle={
            <Text variant="labelSmall" color="accent" isTabular>
              {legLength ?? stopName}
            </Text>
          }
          trailing={<NavigateButton destination={stop} />}
        />
      </Card>
    )
  );
}

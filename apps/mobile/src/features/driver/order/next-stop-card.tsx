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
import { StopSymbol } from '../../../ui/stop-symbol.tsx';
import { Text } from '../../../ui/text.tsx';
import { NavigateButton } from '../navigation-app/navigate-button.tsx';
import { getCurrentStop } from './order-steps.ts';

/** A shorter distance would be displayed as 0.0 km. */
const MIN_DISPLAYED_DISTANCE_KM = 0.05;

export function NextStopCard({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const leg = useLegProgress(order, useSelector(selectStablePosition));
  const { kind, address: stop } = getCurrentStop(order);
  const isReturn = order.service === 'rental' && order.state === 'in_progress';
  const stopName = isReturn ? t('driver.order.returnPoint') : t(`driver.order.stops.${kind}`);
  const legLength =
    leg && leg.distanceKm >= MIN_DISPLAYED_DISTANCE_KM
      ? `${formatDuration(leg.durationMin)} · ${formatDistance(leg.distanceKm)}`
      : null;
  return (
    stop && (
      <Card isFloating paddingX="md" paddingY="xs">
        <ListRow
          leading={<StopSymbol kind={kind} />}
          title={formatAddress(t, stop)}
          subtitle={
            <Text variant="labelSmall" color="accent" isTabular={legLength !== null}>
              {legLength ?? stopName}
            </Text>
          }
          trailing={<NavigateButton destination={stop} />}
        />
      </Card>
    )
  );
}

import { MINUTE_MS, STALE_POSITION_MS } from '@mobility/domain';
import { millisecondsInSecond } from 'date-fns/constants';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useHasPassed } from '../../../state/use-has-passed.ts';
import { useServerTime } from '../../../state/use-server-time.ts';
import { Row } from '../../../ui/row.tsx';
import { Tag } from '../../../ui/tag.tsx';
import { useDriverPosition } from '../use-driver-position.ts';

export function StalePositionTag({ orderId }: { orderId: string }): ReactElement | null {
  const position = useDriverPosition(orderId);
  const isStale = useHasPassed(
    position && new Date(Date.parse(position.recordedAt) + STALE_POSITION_MS),
  );
  return position && isStale ? <PositionAge recordedAt={position.recordedAt} /> : null;
}

function PositionAge({ recordedAt }: { recordedAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const ageMs = useServerTime(millisecondsInSecond).getTime() - Date.parse(recordedAt);
  const age =
    ageMs < MINUTE_MS
      ? t('common.units.seconds', { value: Math.floor(ageMs / millisecondsInSecond) })
      : formatDuration(ageMs / MINUTE_MS);
  return (
    <Row>
      <Tag tone="warning" icon={LocateOff} label={t('orders.stalePosition', { age })} />
    </Row>
  );
}

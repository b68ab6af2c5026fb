import { MINUTE_MS, STALE_POSITION_MS } from '@mobility/domain';
import { millisecondsInSecond } from 'date-fns/constants';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useHasPassed } from '../../../state/use-has-passed.ts';
import { useServerTime } from '../../../state/use-server-time.ts';
import { Column } from '../../../ui/column.tsx';
import { Heading } from '../../../ui/heading.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Row } from '../../../ui/row.tsx';
import { Text } from '../../../ui/text.tsx';
import { useDriverPosition } from '../use-driver-position.ts';

interface StatusHeadingProps {
  orderId: string;
  title: string;
  subtitle?: string;
}

/** The age of a stale driver position replaces `subtitle`, so that the sheet keeps its layout. */
export function StatusHeading({ orderId, title, subtitle }: StatusHeadingProps): ReactElement {
  const position = useDriverPosition(orderId);
  const isStale = useHasPassed(
    position && new Date(Date.parse(position.recordedAt) + STALE_POSITION_MS),
  );
  if (!position || !isStale) {
    return <Heading title={title} subtitle={subtitle} />;
  }
  return (
    <Column gap="xs">
      <Heading title={title} />
      <PositionAge recordedAt={position.recordedAt} />
    </Column>
  );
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
      <Icon icon={LocateOff} size={18} color="warning" />
      <Text variant="value" color="warning" isTabular flex={1}>
        {t('orders.stalePosition', { age })}
      </Text>
    </Row>
  );
}

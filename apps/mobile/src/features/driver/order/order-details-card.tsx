import type { Order } from '@mobility/domain';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../common/orders/detail-row.tsx';
import { ServiceDetails } from '../../../common/orders/service-details.tsx';
import { formatAddress } from '../../../i18n/format-address.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useLanguage } from '../../../i18n/use-language.ts';
import { Card } from '../../../ui/card.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { StopSymbol } from '../../../ui/stop-symbol.tsx';
import { Text } from '../../../ui/text.tsx';
import { ScheduledTimeRow } from '../scheduled-time-row.tsx';
import { getCurrentStop } from './order-steps.ts';

/** Fits a 200-character note on a small phone with large text. */
const NOTE_LINE_COUNT = 12;

function NoteRows({ order }: { order: Order }): ReactElement[] {
  const { t } = useTranslation();
  const entranceNote = getCurrentStop(order).address?.entranceNote;
  return [
    { icon: DoorOpen, label: t('driver.order.entranceNote'), text: entranceNote },
    { icon: MessageSquareText, label: t('driver.order.note'), text: order.note },
  ]
    .filter(({ text }) => Boolean(text))
    .map(({ icon, label, text }) => (
      <ListRow
        key={label}
        leading={<Icon icon={icon} size={16} color="accent" />}
        title={<Text variant="value">{text}</Text>}
        titleLineCount={NOTE_LINE_COUNT}
        subtitle={label}
      />
    ));
}

/** Lets a taxi driver confirm the destination with the customer before Start. */
function DropoffRow({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  return (
    <ListRow
      leading={<StopSymbol kind="dropoff" />}
      title={formatAddress(t, order.dropoff)}
      subtitle={`${formatDuration(order.durationMin)} · ${formatDistance(order.distanceKm)}`}
    />
  );
}

/** It has no vertical padding, so it is invisible for an order without details. */
export function OrderDetailsCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { state, scheduledAt } = order;
  return (
    <Card paddingX="md" paddingY="none">
      {scheduledAt !== null && state !== 'in_progress' && (
        <ScheduledTimeRow scheduledAt={scheduledAt} />
      )}
      {order.service === 'service' && (
        <DetailRow
          icon={Wrench}
          title={order.details.serviceTypeName[language]}
          subtitle={t('driver.order.serviceType')}
        />
      )}
      <NoteRows order={order} />
      {/* At the pickup, a banner asks for the deposit. */}
      <ServiceDetails order={{ ...order, deposit: 0 }} canCallRecipient />
      {order.service === 'taxi' && state === 'arrived' && <DropoffRow order={order} />}
    </Card>
  );
}

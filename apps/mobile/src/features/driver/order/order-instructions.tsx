import { formatMoney, type Order } from '@mobility/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ServiceDetails } from '../../../common/orders/service-details.tsx';
import { Banner } from '../../../ui/banner.tsx';
import { Column } from '../../../ui/column.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { LocationBanner } from '../location-banner.tsx';
import { ScheduledTimeRow } from '../scheduled-time-row.tsx';
import { DestinationChangeBanner } from './destination-change-banner.tsx';
import { getCurrentStop } from './order-steps.ts';
import { WaitingCard } from './waiting-card.tsx';

/** Fits a 200-character note on a small phone with large text. */
const NOTE_LINE_COUNT = 12;

/** What the driver needs for the next step, the most urgent first. */
export function OrderInstructions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { state, deposit, scheduledAt } = order;
  const notes = [
    {
      icon: DoorOpen,
      label: t('driver.order.entranceNote'),
      text: getCurrentStop(order).address?.entranceNote,
    },
    { icon: MessageSquareText, label: t('driver.order.note'), text: order.note },
  ].filter(({ text }) => Boolean(text));
  return (
    <>
      <DestinationChangeBanner dropoff={order.dropoff} />
      <LocationBanner message={t('driver.location.order')} />
      {state === 'arrived' && deposit > 0 && (
        <Banner
          tone="bonus"
          icon={Banknote}
          title={t('driver.order.collectDeposit', { amount: formatMoney(deposit) })}
          message={t('driver.order.collectDepositHint')}
        />
      )}
      {state === 'arrived' && <WaitingCard order={order} />}
      <Column style={styles.details}>
        {scheduledAt !== null && state !== 'in_progress' && (
          <ScheduledTimeRow scheduledAt={scheduledAt} />
        )}
        {notes.map(({ icon, label, text }) => (
          <ListRow
            key={label}
            leading={<Icon icon={icon} size={16} color="accent" />}
            title={<Text variant="value">{text}</Text>}
            titleLineCount={NOTE_LINE_COUNT}
            subtitle={label}
          />
        ))}
        {/* From the arrival on, the banner replaces the deposit row. */}
        <ServiceDetails
          order={state === 'accepted' ? order : { ...order, deposit: 0 }}
          canCallRecipient
        />
      </Column>
    </>
  );
}

// Aligns the text of the rows with the customer's name.
const styles = StyleSheet.create({ details: { paddingLeft: SPACING.xl } });

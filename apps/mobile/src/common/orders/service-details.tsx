import {
  type BookingDetails,
  calculateLoadCount,
  formatMoney,
  formatPhone,
  getCityDate,
  MINUTE_MS,
  type OrderRole,
  PARCEL_LIMITS,
  type Service,
  type ServiceSelection,
} from '@mobility/domain';
import { compact } from 'es-toolkit';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CarFront from 'lucide-react-native/icons/car-front';
import Package from 'lucide-react-native/icons/package';
import UserRound from 'lucide-react-native/icons/user-round';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { match, P } from 'ts-pattern';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useServerTime } from '../../state/use-server-time.ts';
import { Column } from '../../ui/column.tsx';
import { CallButton } from './call-button.tsx';
import { DetailRow } from './detail-row.tsx';

type Details<Name extends Service> = BookingDetails &
  Extract<ServiceSelection, { service: Name }>['details'];

interface ServiceDetailsProps {
  /** An Order, an Offer or a ScheduledJob. */
  order: ServiceSelection & { details: BookingDetails; deposit: number };
  viewerRole?: OrderRole;
  canCallRecipient?: boolean;
}

/** The rows that are specific to the order's service. Renders nothing where there are none. */
export function ServiceDetails({
  order,
  viewerRole = 'driver',
  canCallRecipient = false,
}: ServiceDetailsProps): ReactElement | null {
  const { t } = useTranslation();
  return match(order)
    .with({ service: 'taxi', details: { transmission: P.string } }, ({ details }) => (
      <DetailRow
        icon={CarFront}
        title={compact([details.plate, t(`common.transmissions.${details.transmission}`)]).join(
          ' · ',
        )}
        subtitle={t(`orders.details.customerCar.${viewerRole}`)}
      />
    ))
    .with({ service: 'delivery' }, ({ details }) => (
      <DeliveryRows details={details} canCallRecipient={canCallRecipient} />
    ))
    .with({ service: 'rental' }, ({ details }) => <RentalRow details={details} />)
    .with({ service: 'freight' }, ({ details, deposit }) => (
      <FreightRows details={details} deposit={deposit} />
    ))
    .with({ service: P.union('taxi', 'service') }, () => null)
    .exhaustive();
}

function DeliveryRows({
  details: { parcelSize, recipientName, recipientPhone },
  canCallRecipient,
}: {
  details: Details<'delivery'>;
  canCallRecipient: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      <DetailRow
        icon={Package}
        title={t('orders.details.parcel', { size: t(`common.parcelSizes.${parcelSize}`) })}
        subtitle={t('orders.details.parcelLimits', PARCEL_LIMITS[parcelSize])}
      />
      {recipientName && recipientPhone && (
        <DetailRow
          icon={UserRound}
          title={recipientName}
          subtitle={t('orders.details.recipient', { phone: formatPhone(recipientPhone) })}
          trailing={
            canCallRecipient && (
              <CallButton label={t('orders.contact.callRecipient')} phone={recipientPhone} />
            )
          }
        />
      )}
    </Column>
  );
}

function RentalRow({ details }: { details: Details<'rental'> }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration, formatTime } = useFormatters();
  const now = useServerTime(MINUTE_MS);
  const { startAt, endAt, withDriver } = details;
  const duration = formatDuration((Date.parse(endAt) - Date.parse(startAt)) / MINUTE_MS);
  const isSameDay = getCityDate(startAt) === getCityDate(endAt);
  const end = isSameDay ? formatTime(endAt) : formatDateTime(endAt, now);
  return (
    <DetailRow
      icon={CalendarClock}
      title={`${duration} · ${t(withDriver ? 'orders.details.withDriver' : 'orders.details.selfDrive')}`}
      subtitle={`${formatDateTime(startAt, now)} – ${end}`}
    />
  );
}

function FreightRows({
  details,
  deposit,
}: {
  details: Details<'freight'>;
  deposit: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  const loadCount = calculateLoadCount(details.weightKg);
  const cargoLabels = compact([
    formatWeight(details.weightKg),
    loadCount > 1 && t('orders.details.loads', { loadCount }),
    t(details.withLoaders ? 'orders.details.withLoaders' : 'orders.details.withoutLoaders'),
  ]);
  return (
    <Column>
      <DetailRow
        icon={Weight}
        title={details.cargoDescription ?? t('orders.details.cargo')}
        subtitle={cargoLabels.join(' · ')}
      />
      {deposit > 0 && (
        <DetailRow
          icon={Banknote}
          title={t('orders.details.deposit')}
          subtitle={t('orders.details.depositHint')}
          value={formatMoney(deposit)}
        />
      )}
    </Column>
  );
}

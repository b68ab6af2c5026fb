import { isOpenState, type Order, type Service, SERVICES } from '@mobility/domain';
import { sortBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { OrderCard } from '../../common/orders/order-card.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import { selectCustomerOrders } from '../../state/orders-slice.ts';
import { ChipRow } from '../../ui/chip-row.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Column } from '../../ui/column.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SectionTitle } from '../../ui/section-title.tsx';
import { PastOrderList } from './past-order-list.tsx';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const [service, setService] = useState<Service>();
  const upcomingOrders = useSelector(selectCustomerOrders).filter(
    (order) => isOpenState(order.state) && (!service || order.service === service),
  );

  const emptyHint = service
    ? {
        message: t('history.emptyServiceMessage'),
        action: { label: t('history.emptyServiceAction'), onPress: () => setService(undefined) },
      }
    : {
        message: t('history.emptyMessage'),
        action: { label: t('history.emptyAction'), onPress: () => navigation.popToTop() },
      };

  return (
    <Screen title={t('history.title')} onBack={() => navigation.goBack()} body="list">
      <ServiceFilter value={service} onChange={setService} />
      <PastOrderList
        // A new filter starts at the top of its list.
        key={service}
        role="customer"
        service={service}
        header={upcomingOrders.length > 0 ? <UpcomingOrders orders={upcomingOrders} /> : undefined}
        emptyState={
          upcomingOrders.length === 0 ? (
            <EmptyState illustration="noTrips" title={t('history.emptyTitle')} {...emptyHint} />
          ) : null
        }
      />
    </Screen>
  );
}

interface ServiceFilterProps {
  /** Undefined selects every service. */
  value: Service | undefined;
  onChange: (service: Service | undefined) => void;
}

function ServiceFilter({ value, onChange }: ServiceFilterProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Column role="radiogroup" paddingX="lg">
      <ChipRow>
        <Chip
          label={t('history.allServices')}
          isSelected={!value}
          onPress={() => onChange(undefined)}
        />
        {SERVICES.map((service) => (
          <Chip
            key={service}
            label={t(`common.services.${service}`)}
            isSelected={service === value}
            onPress={() => onChange(service)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}

function UpcomingOrders({ orders }: { orders: Order[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <Column gap="sm">
      <SectionTitle>{t('history.upcoming')}</SectionTitle>
      {sortBy(orders, [(order) => order.scheduledAt ?? order.createdAt]).map((order) => (
        <OrderCard key={order.id} order={order} />
      ))}
    </Column>
  );
}

import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetOrderQuery } from '../../../common/orders/order-endpoints.ts';
import { getOrderIllustration } from '../../../common/orders/order-illustrations.ts';
import { formatOrderTitle } from '../../../common/orders/order-labels.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useLanguage } from '../../../i18n/use-language.ts';
import { Card } from '../../../ui/card.tsx';
import { Illustration } from '../../../ui/illustration.tsx';
import { ListRow } from '../../../ui/list-row.tsx';

export function OrderReferenceCard({ orderId }: { orderId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const language = useLanguage();
  // Order detail has just loaded the order.
  const { currentData: order } = useGetOrderQuery(orderId, { refetchOnMountOrArgChange: false });
  if (!order) {
    return null;
  }

  return (
    <Card paddingY="xs">
      <ListRow
        title={formatOrderTitle(t, language, order)}
        subtitle={compact([
          formatDate(order.startedAt ?? order.createdAt),
          order.dropoff?.label,
        ]).join('\n')}
        subtitleLineCount={2}
        trailing={<Illustration name={getOrderIllustration(order)} width={80} />}
      />
    </Card>
  );
}

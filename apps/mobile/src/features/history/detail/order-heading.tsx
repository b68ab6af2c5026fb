import { formatMoney, type Order, type OrderRole } from '@mobility/domain';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getOrderIllustration } from '../../../common/orders/order-illustrations.ts';
import { formatOrderTitle } from '../../../common/orders/order-labels.ts';
import { preventLineBreaks } from '../../../i18n/prevent-line-breaks.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useLanguage } from '../../../i18n/use-language.ts';
import { Column } from '../../../ui/column.tsx';
import { DisplayAmount } from '../../../ui/display-amount.tsx';
import { Illustration } from '../../../ui/illustration.tsx';
import { Row } from '../../../ui/row.tsx';
import { Text } from '../../../ui/text.tsx';
import { getChargedAmount } from '../get-charged-amount.ts';

function formatCounterpart(t: TFunction, order: Order, role: OrderRole): string | null {
  if (role === 'driver') {
    return order.customer?.name ?? t('history.detail.deletedAccount');
  }
  if (order.driver) {
    return `${order.driver.name} · ${preventLineBreaks(order.driver.vehicle.plate)}`;
  }
  return order.driverId ? t('history.detail.deletedAccount') : null;
}

export function OrderHeading({ order, role }: { order: Order; role: OrderRole }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const language = useLanguage();
  const date = formatDate(order.startedAt ?? order.createdAt);
  const amount = getChargedAmount(order);

  return (
    <Column>
      <Row>
        <Column flex={1}>
          <Text role="heading" variant="label">
            {formatOrderTitle(t, language, order)}
          </Text>
          <DisplayAmount size="medium" color={amount > 0 ? 'textPrimary' : 'textSecondary'}>
            {formatMoney(amount)}
          </DisplayAmount>
        </Column>
        <Illustration name={getOrderIllustration(order)} width={104} />
      </Row>
      <Text variant="caption" color="textSecondary">
        {compact([date, formatCounterpart(t, order, role)]).join(' · ')}
      </Text>
    </Column>
  );
}

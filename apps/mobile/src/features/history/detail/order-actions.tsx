import type { Order, OrderRole } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { selectMode } from '../../../state/session-slice.ts';
import { Button } from '../../../ui/button.tsx';
import { Row } from '../../../ui/row.tsx';
import { useBookAgain } from '../../booking/use-book-again.ts';

export function OrderActions({ order, role }: { order: Order; role: OrderRole }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const bookAgain = useBookAgain();
  const mode = useSelector(selectMode);

  return (
    <Row align="stretch">
      <Button
        label={t('history.detail.getHelp')}
        variant="secondary"
        flex={1}
        onPress={() => navigation.navigate('Support', { orderId: order.id })}
      />
      {role === 'customer' && mode === 'customer' && (
        <Button label={t('orders.bookAgain')} flex={1} onPress={() => bookAgain(order)} />
      )}
    </Row>
  );
}

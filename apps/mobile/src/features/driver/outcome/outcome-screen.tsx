import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppDispatch } from '../../../api/app-thunk.ts';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Button } from '../../../ui/button.tsx';
import { Column } from '../../../ui/column.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { DOUBLE_TAP_GUARD_MS } from '../order/order-steps.ts';
import { dismissOrder } from '../outbox/driver-orders.ts';

/** The layout of an ended order. Leaving it, by Done or by the back gesture, dismisses the order. */
export function OutcomeScreen({
  orderId,
  children,
}: {
  orderId: string;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isGuarded, setIsGuarded] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(dismissOrder(orderId))),
    [dispatch, navigation, orderId],
  );

  return (
    <Screen
      footer={
        <Button
          label={t('common.actions.done')}
          size="large"
          isLoading={isGuarded}
          onPress={() => navigation.popTo('DriverHome')}
        />
      }
    >
      <Column justify="center" gap="lg" style={styles.content}>
        {children}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppDispatch } from '../../../api/app-thunk.ts';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Button } from '../../../ui/button.tsx';
import { Column } from '../../../ui/column.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { dismissOrder } from '../outbox/local-orders.ts';
import { useDoubleTapGuard } from '../use-double-tap-guard.ts';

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
  const isGuarded = useDoubleTapGuard(orderId);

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
          isInert={isGuarded}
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

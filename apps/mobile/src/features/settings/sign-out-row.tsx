import { isActiveState } from '@mobility/domain';
import { noop } from 'es-toolkit';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useEndSessionMutation } from '../../common/account/account-endpoints.ts';
import { selectOrders } from '../../state/orders-slice.ts';
import { signedOut } from '../../state/session-slice.ts';
import { Banner } from '../../ui/banner.tsx';
import { ConfirmSheet } from '../../ui/confirm-sheet.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useSheet } from '../../ui/use-sheet.ts';
import { selectHasUndeliveredSteps } from '../driver/outbox/driver-outbox-slice.ts';

export function SignOutRow({ isDriver }: { isDriver: boolean }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const sheet = useSheet();
  const hasUndeliveredSteps = useSelector(selectHasUndeliveredSteps);
  const hasActiveOrder = useSelector(selectOrders).some((order) => isActiveState(order.state));
  const [endSession, { isLoading, isError, reset }] = useEndSessionMutation();

  function openSheet(): void {
    reset();
    sheet.open();
  }

  function clearSession(): void {
    dispatch(signedOut('requested'));
  }

  function signOut(): void {
    // The sheet displays a failure, and then offers to sign out on this device only.
    endSession({ isDriver }).unwrap().then(clearSession, noop);
  }

  return (
    <>
      <ListRow icon={LogOut} title={t('settings.signOut.action')} onPress={openSheet} />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('settings.signOut.title')}
        message={t(isDriver ? 'settings.signOut.driverMessage' : 'settings.signOut.message')}
        confirmLabel={t(
          isError || hasUndeliveredSteps ? 'settings.signOut.force' : 'settings.signOut.action',
        )}
        isDestructive={hasUndeliveredSteps}
        isLoading={isLoading}
        error={isError ? t('settings.signOut.failed') : null}
        onConfirm={isError ? clearSession : signOut}
      >
        {hasUndeliveredSteps && (
          <Banner
            tone="warning"
            title={t('settings.signOut.undeliveredTitle')}
            message={t('settings.signOut.undeliveredMessage')}
          />
        )}
        {hasActiveOrder && !hasUndeliveredSteps && (
          <Banner tone="warning" message={t('settings.signOut.activeOrder')} />
        )}
      </ConfirmSheet>
    </>
  );
}

import { formatMoney, isOpenState } from '@mobility/domain';
import { compact } from 'es-toolkit';
import Eraser from 'lucide-react-native/icons/eraser';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { toRequestError } from '../../api/request-error.ts';
import { useErrorMessage } from '../../api/use-error-message.ts';
import { useDeleteAccountMutation } from '../../common/account/account-endpoints.ts';
import { selectOrders } from '../../state/orders-slice.ts';
import { signedOut } from '../../state/session-slice.ts';
import { Banner } from '../../ui/banner.tsx';
import { Column } from '../../ui/column.tsx';
import { ConfirmSheet } from '../../ui/confirm-sheet.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useToast } from '../../ui/toast.tsx';
import { useSheet } from '../../ui/use-sheet.ts';
import { useGetEarningsQuery } from '../driver/driver-endpoints.ts';
import { useGetWalletQuery } from '../wallet/wallet-endpoints.ts';

export function DeleteAccountRow({ isDriver }: { isDriver: boolean }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const dispatch = useDispatch();
  const getErrorMessage = useErrorMessage();
  const sheet = useSheet();
  const hasOpenOrder = useSelector(selectOrders).some((order) => isOpenState(order.state));
  const [deleteAccount, deletion] = useDeleteAccountMutation();
  // The store holds no claimed jobs, so only the server's refusal reveals them.
  const isRefused = hasOpenOrder || toRequestError(deletion.error).code === 'active_order_exists';
  const requestError = deletion.isError ? getErrorMessage(deletion.error) : null;

  function openSheet(): void {
    deletion.reset();
    sheet.open();
  }

  async function confirmDeletion(): Promise<void> {
    const { error } = await deleteAccount();
    if (!error) {
      dispatch(signedOut('requested'));
      showToast(t('settings.deletion.done'), 'success');
    }
  }

  return (
    <>
      <ListRow
        icon={Trash}
        iconTone="danger"
        title={t('settings.deletion.action')}
        titleColor="danger"
        onPress={openSheet}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('settings.deletion.title')}
        message={t('settings.deletion.message')}
        confirmLabel={t('settings.deletion.action')}
        isDestructive
        isLoading={deletion.isLoading}
        isConfirmDisabled={isRefused}
        error={isRefused ? t('settings.deletion.openOrder') : requestError}
        onConfirm={() => void confirmDeletion()}
      >
        {!isRefused && <BalanceWarning isDriver={isDriver} />}
        <Column>
          <ListRow
            icon={Eraser}
            title={t('settings.deletion.removedTitle')}
            subtitle={t('settings.deletion.removedMessage')}
          />
          <ListRow
            icon={LockKeyhole}
            title={t('settings.deletion.keptTitle')}
            subtitle={t('settings.deletion.keptMessage')}
          />
        </Column>
      </ConfirmSheet>
    </>
  );
}

/** Names the amounts that the user would give up. */
function BalanceWarning({ isDriver }: { isDriver: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const bonusBalance = useGetWalletQuery().data?.bonusBalance ?? 0;
  const owedAmount = useGetEarningsQuery(undefined, { skip: !isDriver }).data?.owedAmount ?? 0;
  const warnings = compact([
    bonusBalance > 0 && t('settings.deletion.lostBonus', { amount: formatMoney(bonusBalance) }),
    owedAmount > 0 && t('settings.deletion.unsettledBalance', { amount: formatMoney(owedAmount) }),
  ]);

  return warnings.length > 0 ? <Banner tone="warning" message={warnings.join(' ')} /> : null;
}

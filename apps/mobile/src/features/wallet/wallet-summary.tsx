import { formatMoney, REWARD_PERCENT, type Wallet } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useWriteErrorToast } from '../../api/use-write-error-toast.ts';
import { useUpdateProfileMutation } from '../../common/account/profile-endpoints.ts';
import { selectUser } from '../../state/session-slice.ts';
import { BalanceCard } from '../../ui/balance-card.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Column } from '../../ui/column.tsx';
import { SectionTitle } from '../../ui/section-title.tsx';
import { PaymentMethodRows } from './payment-method-rows.tsx';

export function WalletSummary({ wallet }: { wallet: Wallet | undefined }): ReactElement {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const showWriteError = useWriteErrorToast();
  const [updateProfile, update] = useUpdateProfileMutation();
  const defaultPayment = update.isLoading
    ? update.originalArgs?.defaultPayment
    : user?.defaultPayment;

  return (
    <Column>
      <Column gap="md">
        <BalanceCard
          label={t('wallet.balance')}
          amount={formatMoney(wallet?.bonusBalance ?? user?.bonusBalance ?? 0)}
          caption={t('wallet.rewardHint', { percent: REWARD_PERCENT })}
        />
        {wallet && wallet.outstandingFeeAmount > 0 && (
          <Banner
            tone="warning"
            title={t('wallet.outstandingFee', { amount: formatMoney(wallet.outstandingFeeAmount) })}
            message={t('wallet.outstandingFeeHint')}
          />
        )}
      </Column>
      <SectionTitle>{t('wallet.defaultPayment')}</SectionTitle>
      <PaymentMethodRows
        value={defaultPayment}
        onChange={(method) =>
          void updateProfile({ defaultPayment: method }).unwrap().catch(showWriteError)
        }
      />
      <SectionTitle>{t('wallet.activity')}</SectionTitle>
    </Column>
  );
}

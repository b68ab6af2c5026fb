import { formatMoney } from '@mobility/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import Info from 'lucide-react-native/icons/info';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetWalletQuery } from '../../wallet/wallet-endpoints.ts';
import type { Booking } from '../use-booking.ts';
import { Notice } from './notice.tsx';

/** The terms that the displayed price alone does not convey. */
export function PriceNotices({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const outstandingFee = useGetWalletQuery().data?.outstandingFeeAmount ?? 0;
  if (!booking.option) {
    return null;
  }

  const { surgeFactor, deposit } = booking.option;
  return (
    <>
      {booking.liveEstimate.estimate?.isApproximate && (
        <Notice icon={Info} message={t('booking.notices.approximate')} />
      )}
      {surgeFactor > 1 && (
        <Notice icon={Zap} message={t('booking.notices.surge', { factor: surgeFactor })} />
      )}
      {deposit > 0 && (
        <Notice
          icon={Banknote}
          message={t('booking.notices.deposit', { amount: formatMoney(deposit) })}
        />
      )}
      {outstandingFee > 0 && (
        <Notice
          icon={Banknote}
          message={t('booking.notices.outstandingFee', { amount: formatMoney(outstandingFee) })}
        />
      )}
    </>
  );
}

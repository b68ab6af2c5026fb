import { formatFareRange } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/row.tsx';
import { Skeleton } from '../../../ui/skeleton.tsx';
import { Text } from '../../../ui/text.tsx';
import type { Booking } from '../use-booking.ts';
import { PaymentPicker } from './payment-picker.tsx';
import { PriceNotices } from './price-notices.tsx';

export function PriceSummary({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PriceNotices booking={booking} />
      <Row gap="none" justify="space-between" canWrap>
        <PaymentPicker value={booking.payment} onChange={booking.setPayment} />
        {booking.option ? (
          <Text variant="section" aria-live="polite">
            {formatFareRange(booking.option)}
          </Text>
        ) : (
          <Row accessible role="progressbar" aria-label={t('common.loading')}>
            <Skeleton width={120} height={24} />
          </Row>
        )}
      </Row>
    </>
  );
}

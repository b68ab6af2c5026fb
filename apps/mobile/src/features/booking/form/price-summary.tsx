import { formatFareRange } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../ui/row.tsx';
import { Skeleton } from '../../../ui/skeleton.tsx';
import { Text } from '../../../ui/text.tsx';
import type { TextVariant } from '../../../ui/tokens.ts';
import type { Booking } from '../use-booking.ts';
import { PaymentPicker } from './payment-picker.tsx';
import { PriceNotices } from './price-notices.tsx';

/** A range of two five-digit amounts. */
const MAX_LARGE_PRICE_LENGTH = 14;
/** A range of two six-digit amounts. */
const MAX_MEDIUM_PRICE_LENGTH = 16;

function getPriceVariant(price: string): TextVariant {
  if (price.length <= MAX_LARGE_PRICE_LENGTH) {
    return 'section';
  }
  return price.length <= MAX_MEDIUM_PRICE_LENGTH ? 'label' : 'captionStrong';
}

export function PriceSummary({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const price = booking.option && formatFareRange(booking.option);
  return (
    <>
      <PriceNotices booking={booking} />
      <Row justify="space-between" canWrap>
        <PaymentPicker value={booking.payment} onChange={booking.setPayment} />
        {price ? (
          <Text
            variant={getPriceVariant(price)}
            align="right"
            aria-live="polite"
            style={styles.price}
          >
            {price}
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

const styles = StyleSheet.create({
  // A range that does not fit beside the payment method moves to its own line as a whole.
  price: { flexGrow: 1 },
});

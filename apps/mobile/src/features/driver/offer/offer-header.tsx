import { formatFareRange, type Offer, OFFER_TIMEOUT_MS } from '@mobility/domain';
import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatOrderVariant, formatPayment } from '../../../common/orders/order-labels.ts';
import { useLanguage } from '../../../i18n/use-language.ts';
import { useServerTime } from '../../../state/use-server-time.ts';
import { Column } from '../../../ui/column.tsx';
import { CountdownRing } from '../../../ui/countdown-ring.tsx';
import { DisplayAmount } from '../../../ui/display-amount.tsx';
import { Row } from '../../../ui/row.tsx';
import { Tag } from '../../../ui/tag.tsx';
import { Text } from '../../../ui/text.tsx';

function OfferTimer({ expiresAt }: { expiresAt: string }): ReactElement {
  const { t } = useTranslation();
  const now = useServerTime(millisecondsInSecond);
  const remainingMs = Math.min(OFFER_TIMEOUT_MS, Date.parse(expiresAt) - now.getTime());
  return (
    <CountdownRing
      label={t('driver.offer.timer')}
      remainingMs={remainingMs}
      totalMs={OFFER_TIMEOUT_MS}
    />
  );
}

export function OfferHeader({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Row>
      <Column flex={1} gap="xs">
        <Row>
          <Tag
            label={`${t(`common.services.${offer.service}`)} · ${formatOrderVariant(t, language, offer)}`}
          />
        </Row>
        <DisplayAmount size="medium">{formatFareRange(offer)}</DisplayAmount>
        <Text color="textSecondary">{formatPayment(t, offer.payment)}</Text>
      </Column>
      <OfferTimer expiresAt={offer.expiresAt} />
    </Row>
  );
}

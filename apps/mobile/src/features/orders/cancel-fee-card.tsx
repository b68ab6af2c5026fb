import { formatMoney } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card.tsx';
import { DisplayAmount } from '../../ui/display-amount.tsx';
import { Text } from '../../ui/text.tsx';

export function CancelFeeCard({ fee, caption }: { fee: number; caption?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card align="center" paddingY="lg">
      <Text color="textSecondary">{t('orders.cancel.fee')}</Text>
      <DisplayAmount>{formatMoney(fee)}</DisplayAmount>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary" align="center">
          {caption}
        </Text>
      )}
    </Card>
  );
}

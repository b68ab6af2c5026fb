import { formatFareRange, type Offer } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../../ui/chip-row.tsx';
import { Chip } from '../../../ui/chip.tsx';
import { Column } from '../../../ui/column.tsx';
import { Text } from '../../../ui/text.tsx';

interface OfferChipsProps {
  offers: Offer[];
  selectedOrderId: string;
  onSelect: (orderId: string) => void;
}

/** Switches between several widened offers. */
export function OfferChips({ offers, selectedOrderId, onSelect }: OfferChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <Column justify="center">
        <Text variant="labelSmall" color="bonusText">
          {t('driver.offer.offerCount', { offerCount: offers.length })}
        </Text>
      </Column>
      {offers.map((offer) => (
        <Chip
          key={offer.orderId}
          label={formatFareRange(offer)}
          isSelected={offer.orderId === selectedOrderId}
          onPress={() => onSelect(offer.orderId)}
        />
      ))}
    </ChipRow>
  );
}

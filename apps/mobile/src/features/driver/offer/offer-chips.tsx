import { formatFareRange, type Offer } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../../ui/chip-row.tsx';
import { Chip } from '../../../ui/chip.tsx';
import { Column } from '../../../ui/column.tsx';
import { Tag } from '../../../ui/tag.tsx';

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
      {/* Only the number is visible, so that two prices fit on a narrow screen. */}
      <Column
        justify="center"
        accessible
        role="status"
        aria-label={t('driver.offer.offerCount', { offerCount: offers.length })}
      >
        <Tag label={String(offers.length)} tone="bonusSolid" />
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

import {
  findTariff,
  formatMoney,
  RENTAL_CATEGORIES,
  RENTAL_SEATS,
  type RentalCategory,
  type Tariff,
} from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionCard } from '../../../ui/option-card.tsx';
import { Row } from '../../../ui/row.tsx';

const ILLUSTRATIONS = { car: 'basic', xl: 'rental' } as const;

interface RentalCategoryPickerProps {
  tariffs: Tariff[];
  value: RentalCategory;
  onChange: (category: RentalCategory) => void;
}

export function RentalCategoryPicker({
  tariffs,
  value,
  onChange,
}: RentalCategoryPickerProps): ReactElement {
  const { t } = useTranslation();

  function formatSeatsAndRate(category: RentalCategory): string {
    const seats = t('common.units.seats', { count: RENTAL_SEATS[category] });
    const tariff = findTariff(tariffs, 'rental', category);
    if (!tariff) {
      return seats;
    }
    return `${seats}\n${t('services.rental.perDay', { amount: formatMoney(tariff.perDay) })}`;
  }

  return (
    <Row role="radiogroup" aria-label={t('services.rental.category')}>
      {RENTAL_CATEGORIES.map((category) => (
        <OptionCard
          key={category}
          illustration={ILLUSTRATIONS[category]}
          title={t(`common.vehicleCategories.${category}`)}
          subtitle={formatSeatsAndRate(category)}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </Row>
  );
}

import { canCarryWeight, FREIGHT_CAPACITIES_KG, FREIGHT_VEHICLES } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { OptionCard } from '../../../ui/option-card.tsx';
import { Row } from '../../../ui/row.tsx';
import type { Cargo } from './use-cargo.ts';

export function FreightVehiclePicker({ cargo }: { cargo: Cargo }): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  return (
    <Row role="radiogroup" aria-label={t('services.freight.vehicle')}>
      {FREIGHT_VEHICLES.map((vehicle) => (
        <OptionCard
          key={vehicle}
          illustration={vehicle}
          title={t(`common.vehicleCategories.${vehicle}`)}
          subtitle={t('services.upTo', { limit: formatWeight(FREIGHT_CAPACITIES_KG[vehicle]) })}
          isSelected={vehicle === cargo.vehicleSize}
          isDisabled={!canCarryWeight(vehicle, cargo.weightKg ?? 0)}
          onPress={() => cargo.chooseVehicle(vehicle)}
        />
      ))}
    </Row>
  );
}

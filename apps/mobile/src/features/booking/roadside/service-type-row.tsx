import {
  calculateFareRange,
  formatFareRange,
  type ServiceType,
  type Tariff,
} from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getServiceTypeIllustration } from '../../../common/orders/order-illustrations.ts';
import { useLanguage } from '../../../i18n/use-language.ts';
import { OptionRow } from '../../../ui/option-row.tsx';

interface ServiceTypeRowProps {
  serviceType: ServiceType;
  tariff: Tariff;
  isSelected: boolean;
  onPress: () => void;
}

export function ServiceTypeRow({
  serviceType,
  tariff,
  ...rowProps
}: ServiceTypeRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id, name } = serviceType;
  const fareRange = calculateFareRange(
    tariff,
    { service: 'service', details: { serviceTypeId: id, serviceTypeName: name } },
    { distanceKm: 0, durationMin: 0 },
  );
  const isFixedPrice = fareRange.estimateMin === fareRange.estimateMax;
  return (
    <OptionRow
      {...rowProps}
      illustration={getServiceTypeIllustration(id)}
      title={name[language]}
      subtitle={t(
        isFixedPrice ? 'services.roadside.fixedPrice' : 'services.roadside.startingPrice',
      )}
      value={formatFareRange(fareRange)}
    />
  );
}

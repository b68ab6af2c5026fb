import { PARCEL_LIMITS, PARCEL_SIZES, type ParcelSize } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { OptionCard } from '../../../ui/option-card.tsx';
import { Row } from '../../../ui/row.tsx';

const ILLUSTRATION_SCALES: Record<ParcelSize, number> = { S: 0.6, M: 0.8, L: 1 };

interface ParcelSizePickerProps {
  value: ParcelSize;
  onChange: (size: ParcelSize) => void;
}

export function ParcelSizePicker({ value, onChange }: ParcelSizePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();

  function formatLimits(size: ParcelSize): string {
    const { weightKg, lengthCm } = PARCEL_LIMITS[size];
    return [formatWeight(weightKg), t('common.units.centimeters', { value: lengthCm })]
      .map((limit) => t('services.upTo', { limit }))
      .join('\n');
  }

  return (
    <Row role="radiogroup" aria-label={t('services.delivery.parcelSize')}>
      {PARCEL_SIZES.map((size) => (
        <OptionCard
          key={size}
          illustration="parcel"
          illustrationScale={ILLUSTRATION_SCALES[size]}
          title={t(`common.parcelSizes.${size}`)}
          subtitle={formatLimits(size)}
          isSelected={size === value}
          onPress={() => onChange(size)}
        />
      ))}
    </Row>
  );
}

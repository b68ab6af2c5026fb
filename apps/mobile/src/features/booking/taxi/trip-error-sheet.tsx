import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { MapSheet } from '../../../ui/map-sheet.tsx';
import type { TripError } from './find-trip-error.ts';

const FIELD_APPEARANCES = {
  pickup: { illustration: 'locationDenied', actionKey: 'booking.choosePickup' },
  dropoff: { illustration: 'noResults', actionKey: 'booking.chooseDropoff' },
  scheduledAt: { illustration: 'calendar', actionKey: 'booking.chooseTime' },
} as const;

interface TripErrorSheetProps {
  tripError: TripError;
  onEditField: () => void;
  onHeightChange: (height: number) => void;
}

export function TripErrorSheet({
  tripError,
  onEditField,
  onHeightChange,
}: TripErrorSheetProps): ReactElement {
  const { t } = useTranslation();
  const { illustration, actionKey } = FIELD_APPEARANCES[tripError.field];
  return (
    <MapSheet
      isCollapsible={false}
      onHeightChange={onHeightChange}
      footer={<Button label={t(actionKey)} onPress={onEditField} />}
    >
      <EmptyState
        isCompact
        illustration={illustration}
        title={tripError.title}
        message={tripError.message}
      />
    </MapSheet>
  );
}

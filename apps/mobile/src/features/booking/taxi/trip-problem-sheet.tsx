import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { MapSheet } from '../../../ui/map-sheet.tsx';
import type { TripProblem } from './find-trip-problem.ts';

const FIELD_APPEARANCES = {
  pickup: { illustration: 'locationDenied', actionKey: 'booking.choosePickup' },
  dropoff: { illustration: 'noResults', actionKey: 'booking.chooseDropoff' },
  scheduledAt: { illustration: 'calendar', actionKey: 'booking.chooseTime' },
} as const;

interface TripProblemSheetProps {
  problem: TripProblem;
  onEditField: () => void;
  onHeightChange: (height: number) => void;
}

export function TripProblemSheet({
  problem,
  onEditField,
  onHeightChange,
}: TripProblemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { illustration, actionKey } = FIELD_APPEARANCES[problem.field];
  return (
    <MapSheet
      isCollapsible={false}
      onHeightChange={onHeightChange}
      footer={<Button label={t(actionKey)} onPress={onEditField} />}
    >
      <EmptyState
        isCompact
        illustration={illustration}
        title={problem.title}
        message={problem.message}
      />
    </MapSheet>
  );
}

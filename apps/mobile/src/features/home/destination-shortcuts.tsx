import { type Address, arePointsTooClose } from '@mobility/domain';
import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Column } from '../../ui/column.tsx';
import { ListSkeleton } from '../../ui/list-skeleton.tsx';
import { KnownPlaceRows } from '../places/known-place-rows.tsx';
import { AddPlaceRow } from '../places/saved/add-place-row.tsx';
import { useKnownPlaces } from '../places/use-known-places.ts';

const MAX_RECENT_COUNT = 3;
const PROPOSED_KINDS = ['home', 'work'] as const;

interface DestinationShortcutsProps {
  pickup: Address | null;
  isDisabled: boolean;
  onSelect: (dropoff: Address) => void;
}

/** The saved and recent places that are far enough from `pickup` for a ride. */
export function DestinationShortcuts({
  pickup,
  isDisabled,
  onSelect,
}: DestinationShortcutsProps): ReactElement {
  const { places, isLoading } = useKnownPlaces();
  if (isLoading) {
    return <ListSkeleton rowCount={2} />;
  }

  const destinations = places.filter(
    ({ address }) => !pickup || !arePointsTooClose(pickup, address),
  );
  const [savedPlaces, recentPlaces] = partition(destinations, (place) => 'savedPlace' in place);
  const missingKinds = PROPOSED_KINDS.filter(
    (kind) => !places.some((place) => place.savedPlace?.kind === kind),
  );
  return (
    <Column>
      <KnownPlaceRows
        places={[...savedPlaces, ...recentPlaces.slice(0, MAX_RECENT_COUNT)]}
        origin={pickup}
        isDisabled={isDisabled}
        onSelect={onSelect}
      />
      {missingKinds.map((kind) => (
        <AddPlaceRow key={kind} kind={kind} />
      ))}
    </Column>
  );
}

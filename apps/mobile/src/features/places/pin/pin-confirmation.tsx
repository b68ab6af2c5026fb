import type { Coordinates } from '@mobility/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAddress } from '../../../i18n/format-address.ts';
import type { PlacePurpose } from '../../../navigation/routes.ts';
import { Button } from '../../../ui/button.tsx';
import { Heading } from '../../../ui/heading.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { ListSkeleton } from '../../../ui/list-skeleton.tsx';
import { usePlaceChoice } from '../use-place-choice.ts';
import { usePointAddress } from '../use-point-address.ts';

interface PinConfirmationProps {
  purpose: PlacePurpose;
  point: Coordinates;
  isMoving: boolean;
}

/** Its height is constant, because a change would shift the map under the pin. */
export function PinConfirmation({ purpose, point, isMoving }: PinConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const { isTooClose, choosePlace } = usePlaceChoice(purpose);
  const { address, isLoading } = usePointAddress(point);
  const isPending = isMoving || isLoading;
  const isInvalid = isTooClose(point);

  return (
    <>
      <Heading title={t('places.pin.title')} />
      {isPending ? (
        <ListSkeleton rowCount={1} />
      ) : (
        <ListRow
          icon={MapPin}
          iconTone={isInvalid ? 'neutral' : 'accent'}
          title={formatAddress(t, address)}
          titleLineCount={1}
          subtitle={t(isInvalid ? 'places.pin.tooClose' : 'places.pin.hint')}
          subtitleLineCount={1}
        />
      )}
      <Button
        label={t('places.pin.confirm')}
        isDisabled={isPending || isInvalid}
        onPress={() => address && choosePlace(address)}
      />
    </>
  );
}

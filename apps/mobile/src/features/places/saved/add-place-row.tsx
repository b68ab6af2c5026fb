import type { SavedPlace } from '@mobility/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Icon } from '../../../ui/icon.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { SAVED_PLACE_ICONS } from '../place-icons.ts';

interface AddPlaceRowProps {
  kind: SavedPlace['kind'];
  isDisabled?: boolean;
}

export function AddPlaceRow({ kind, isDisabled }: AddPlaceRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={SAVED_PLACE_ICONS[kind]}
      title={t(`places.add.${kind}`)}
      trailing={<Icon icon={Plus} color="accent" />}
      isDisabled={isDisabled}
      onPress={() => navigation.navigate('PlaceSearch', { purpose: { type: 'savedPlace', kind } })}
    />
  );
}

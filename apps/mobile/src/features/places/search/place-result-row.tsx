import type { Place } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../../ui/list-row.tsx';
import { Text } from '../../../ui/text.tsx';
import { useTheme } from '../../../ui/theme.tsx';
import { formatPlaceDistance } from '../format-place-distance.ts';
import { getCategoryIcon } from '../place-icons.ts';
import { splitByMatch } from './split-by-match.ts';

interface PlaceResultRowProps {
  place: Place;
  query: string;
  isResolving: boolean;
  isDisabled: boolean;
  hasDivider: boolean;
  onPress: () => void;
}

export function PlaceResultRow({
  place,
  query,
  isResolving,
  ...rowProps
}: PlaceResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { label, description, category, distanceMeters } = place;
  return (
    <ListRow
      {...rowProps}
      icon={getCategoryIcon(category)}
      title={splitByMatch(label, query).map(({ text, isMatch }, index) => (
        <Text key={index} variant="label" color={isMatch ? 'accent' : 'textPrimary'}>
          {text}
        </Text>
      ))}
      subtitle={description}
      subtitleLineCount={1}
      detail={formatPlaceDistance(t, distanceMeters)}
      trailing={isResolving && <ActivityIndicator color={colors.accent} />}
    />
  );
}

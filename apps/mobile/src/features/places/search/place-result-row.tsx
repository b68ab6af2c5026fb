import type { Place } from '@mobility/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { ListRow } from '../../../ui/list-row.tsx';
import { Text } from '../../../ui/text.tsx';
import { useTheme } from '../../../ui/theme.tsx';
import { getCategoryIcon } from '../place-icons.ts';
import { splitByMatch } from './split-by-match.ts';

interface PlaceResultRowProps {
  place: Place;
  query: string;
  isResolving: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlaceResultRow({
  place,
  query,
  isResolving,
  isDisabled,
  onPress,
}: PlaceResultRowProps): ReactElement {
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  const { label, description, category, distanceMeters } = place;
  return (
    <ListRow
      icon={getCategoryIcon(category)}
      title={splitByMatch(label, query).map(({ text, isMatch }, index) => (
        <Text key={index} variant="label" color={isMatch ? 'accent' : 'textPrimary'}>
          {text}
        </Text>
      ))}
      subtitle={description}
      subtitleLineCount={1}
      detail={distanceMeters === null ? undefined : formatDistance(distanceMeters / 1000)}
      trailing={isResolving && <ActivityIndicator color={colors.accent} />}
      hasDivider
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}

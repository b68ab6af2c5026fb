import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from './icon.tsx';
import { ListRowContent, type ListRowContentProps } from './list-row-content.tsx';
import { Text } from './text.tsx';
import type { ColorToken } from './tokens.ts';
import { Touchable } from './touchable.tsx';

interface ListRowProps extends ListRowContentProps {
  /** Emphasized trailing text, such as an amount. */
  value?: string;
  valueColor?: ColorToken;
  /** Secondary trailing text, such as a distance. */
  detail?: string;
  /** May contain controls only in a row without `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export function ListRow({
  value,
  valueColor,
  detail,
  trailing,
  hasChevron = false,
  onPress,
  isDisabled,
  'aria-label': accessibleName,
  ...contentProps
}: ListRowProps): ReactElement {
  const content = (
    <ListRowContent {...contentProps}>
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
      {value !== undefined && (
        <Text variant="label" color={valueColor}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" />}
    </ListRowContent>
  );

  if (!onPress) {
    return content;
  }
  return (
    <Touchable aria-label={accessibleName} onPress={onPress} isDisabled={isDisabled}>
      {content}
    </Touchable>
  );
}

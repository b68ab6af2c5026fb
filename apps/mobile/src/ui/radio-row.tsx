import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRowContent, type ListRowContentProps } from './list-row-content.tsx';
import { useTheme } from './theme.tsx';
import { RADII } from './tokens.ts';
import { Touchable } from './touchable.tsx';

interface RadioRowProps extends ListRowContentProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...contentProps }: RadioRowProps): ReactElement {
  const { colors } = useTheme();
  const ringStyle = isSelected
    ? { borderWidth: 7, borderColor: colors.accent }
    : { borderWidth: 2, borderColor: colors.outline };
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <ListRowContent {...contentProps}>
        <View style={[styles.ring, ringStyle]} />
      </ListRowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { width: 24, height: 24, borderRadius: RADII.full },
});

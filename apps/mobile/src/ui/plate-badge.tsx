import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import { RADII, SPACING } from './tokens.ts';

/** A Mongolian number plate, which is white in both color schemes. */
export function PlateBadge({ plate }: { plate: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.plate, { backgroundColor: colors.plate, borderColor: colors.onPlate }]}>
      <View style={[styles.emblem, { backgroundColor: colors.destructive }]} />
      <Text variant="heading" color="onPlate" numberOfLines={1}>
        {plate}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADII.small,
  },
  emblem: { width: 6, height: 20, borderRadius: RADII.full },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration, type IllustrationName } from './illustration.tsx';
import { useTheme } from './theme.tsx';
import { RADII, SPACING } from './tokens.ts';

/** An illustration on a tile, for the `leading` slot of a row. */
export function Thumbnail({ illustration }: { illustration: IllustrationName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.thumbnail, { backgroundColor: colors.surface }]}>
      <Illustration name={illustration} width={64} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 72,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: SPACING.sm,
    borderRadius: RADII.medium,
  },
});

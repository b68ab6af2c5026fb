import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme.tsx';
import { RADII, SPACING } from './tokens.ts';

export function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    marginBottom: SPACING.md,
    borderRadius: RADII.full,
  },
});

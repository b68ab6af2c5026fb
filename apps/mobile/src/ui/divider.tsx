import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme.tsx';
import { SPACING, type SpacingToken } from './tokens.ts';

export function Divider({ marginY = 'none' }: { marginY?: SpacingToken }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ height: 1, marginVertical: SPACING[marginY], backgroundColor: colors.border }} />
  );
}

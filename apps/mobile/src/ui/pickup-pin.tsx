import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StopSymbol } from './stop-symbol.tsx';
import { useTheme } from './theme.tsx';
import { RADII } from './tokens.ts';

export function PickupPin(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ padding: 2, borderRadius: RADII.full, backgroundColor: colors.background }}>
      <StopSymbol kind="pickup" />
    </View>
  );
}

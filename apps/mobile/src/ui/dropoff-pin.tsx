import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StopSymbol } from './stop-symbol.tsx';
import { useTheme } from './theme.tsx';

export function DropoffPin(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ padding: 2, borderRadius: 6, backgroundColor: colors.background }}>
      <StopSymbol kind="dropoff" />
    </View>
  );
}

import { DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { WalletScreen } from '../features/wallet/wallet-screen.tsx';
import type { RouteParams } from '../navigation/routes.ts';
import { selectMode, selectUser } from '../state/session-slice.ts';
import { useTheme } from '../ui/theme.tsx';
import { SessionServices } from './session-services.tsx';

const { Navigator, Group, Screen } = createNativeStackNavigator<RouteParams>();

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactElement {
  const { colors } = useTheme();
  const user = useSelector(selectUser);
  const mode = useSelector(selectMode);
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }),
    [colors],
  );

  return (
    <NavigationContainer theme={theme} initialState={initialState} onReady={() => setIsReady(true)}>
      <Navigator screenOptions={{ headerShown: false }}>
        {user?.isProfileComplete && (
          // The key empties the stack when the mode changes. The first screen is the root.
          <Group navigationKey={mode}>
            <Screen name="Wallet" component={WalletScreen} />
          </Group>
        )}
      </Navigator>
      {isReady && user?.isProfileComplete && <SessionServices />}
    </NavigationContainer>
  );
}

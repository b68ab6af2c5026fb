import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { selectActiveLocalOrder } from '../features/driver/outbox/local-orders.ts';
import { selectIsOnline } from '../state/connection-slice.ts';
import { Column } from '../ui/column.tsx';
import { OfflineBar } from '../ui/offline-bar.tsx';
import { useTheme } from '../ui/theme.tsx';
import { ToastOutlet } from '../ui/toast-outlet.tsx';
import { useDeviceEvents } from './use-device-events.ts';
import { useRetryToasts } from './use-retry-toasts.ts';

/** Displays the "No connection" bar above every screen while the device is offline. */
export function ConnectionLayout({ children }: { children: ReactNode }): ReactElement {
  useDeviceEvents();
  useRetryToasts();
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const isOnline = useSelector(selectIsOnline);
  const isDriving = useSelector(selectActiveLocalOrder) !== undefined;
  const insets = useSafeAreaInsets();
  // The bar covers the status bar area.
  const screenInsets = useMemo(
    () => (isOnline ? insets : { ...insets, top: 0 }),
    [insets, isOnline],
  );
  const hasDarkBackground = !isOnline || colorScheme === 'dark';

  return (
    <Column flex={1}>
      <StatusBar style={hasDarkBackground ? 'light' : 'dark'} />
      {!isOnline && (
        <OfflineBar message={t(isDriving ? 'device.offlineDuringTrip' : 'common.noConnection')} />
      )}
      <SafeAreaInsetsContext value={screenInsets}>
        <Column flex={1}>
          {/* This outlet moves down with the screen when the bar appears. */}
          <ToastOutlet>{children}</ToastOutlet>
        </Column>
      </SafeAreaInsetsContext>
    </Column>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_NOTCHED_HEIGHT = 700;
const NOTCHED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const PLAIN_INSETS = { top: 24, right: 0, bottom: 0, left: 0 };

/** Gives the browser preview the safe areas of a phone of its height. */
export function PhoneScreen({ children }: { children: ReactNode }): ReactElement {
  const { height } = useSafeAreaFrame();
  return (
    <SafeAreaInsetsContext value={height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : PLAIN_INSETS}>
      {children}
    </SafeAreaInsetsContext>
  );
}

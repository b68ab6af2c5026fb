import { AppState } from 'react-native';
import type { Unsubscribe } from './adapter-types.ts';

/** Calls `listener` each time that the app returns to the foreground. */
export function watchForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}

import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import type { Toast } from './toast-card.tsx';

export const SnackbarToastContext = createContext<Toast | null>(null);

/** Returns true outside a navigator, where React Navigation's `useIsFocused` throws. */
function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const subscribeToFocus = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}

/** Returns the toast for the caller's `Snackbar`, or null behind another screen or an overlay. */
export function useSnackbarToast(): Toast | null {
  const toast = use(SnackbarToastContext);
  return useIsScreenFocused() ? toast : null;
}

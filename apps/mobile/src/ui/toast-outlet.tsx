import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import { NotificationBanner } from './notification-banner.tsx';
import type { Toast } from './toast-card.tsx';
import { SnackbarToastContext } from './use-snackbar-toast.ts';

interface ToastOutletState {
  toast: Toast | null;
  /** The outlet of the most recently mounted overlay. */
  topOverlayId: string | undefined;
  /** Returns the function that unregisters the outlet. */
  registerOverlay: (outletId: string) => () => void;
}

const ToastOutletContext = createContext<ToastOutletState | null>(null);

interface ToastOutletProviderProps {
  toast: Toast | null;
  children: ReactNode;
}

export function ToastOutletProvider({ toast, children }: ToastOutletProviderProps): ReactElement {
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const registerOverlay = useCallback((outletId: string) => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, []);
  const state = useMemo(
    () => ({ toast, topOverlayId: outletIds.at(-1), registerOverlay }),
    [toast, outletIds, registerOverlay],
  );
  return <ToastOutletContext value={state}>{children}</ToastOutletContext>;
}

interface ToastOutletProps {
  /** Disables a toast's `onPress`, because the overlay would cover the screen that it opens. */
  isOverlay?: boolean;
  children: ReactNode;
}

/**
 * Displays a notification above `children`, and passes any other toast to their `Snackbar`. A
 * native overlay covers the app's root view, so the root and each overlay have an outlet. Only the
 * outlet in front receives the toast.
 */
export function ToastOutlet({ isOverlay = false, children }: ToastOutletProps): ReactElement {
  const outletId = useId();
  const { toast = null, topOverlayId, registerOverlay } = use(ToastOutletContext) ?? {};
  useEffect(
    () => (isOverlay ? registerOverlay?.(outletId) : undefined),
    [isOverlay, registerOverlay, outletId],
  );
  const isInFront = topOverlayId === (isOverlay ? outletId : undefined);
  const outletToast = isInFront ? toast : null;
  const isNotification = outletToast?.onPress !== undefined;

  return (
    <SnackbarToastContext value={isNotification ? null : outletToast}>
      {isNotification && (
        <NotificationBanner
          key={outletToast.message}
          {...outletToast}
          onPress={isOverlay ? undefined : outletToast.onPress}
        />
      )}
      {children}
    </SnackbarToastContext>
  );
}

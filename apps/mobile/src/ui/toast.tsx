import { compact } from 'es-toolkit';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Toast } from './toast-card.tsx';
import { ToastOutletProvider } from './toast-outlet.tsx';

const TOAST_DURATION_MS = 4000;

type ToastOptions = Pick<Toast, 'detail' | 'onPress'>;

interface ToastApi {
  /** Replaces the current toast. The function's identity is stable. */
  showToast: (message: string, tone?: Toast['tone'], options?: ToastOptions) => void;
  /** Removes the current toast only if it displays `message`. */
  hideToast: (message: string) => void;
}

const ToastContext = createContext<ToastApi | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const api = useMemo<ToastApi>(
    () => ({
      showToast: (message, tone = 'info', options) => setToast({ message, tone, ...options }),
      hideToast: (message) =>
        setToast((currentToast) => (currentToast?.message === message ? null : currentToast)),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(compact([toast.message, toast.detail]).join('. '));
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={api}>
      <ToastOutletProvider toast={toast}>{children}</ToastOutletProvider>
    </ToastContext>
  );
}

export function useToast(): ToastApi {
  const api = use(ToastContext);
  if (!api) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return api;
}

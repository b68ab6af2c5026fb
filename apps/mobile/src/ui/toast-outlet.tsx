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
import { type Toast, ToastMessage } from './toast-message.tsx';

interface ToastOutletState {
  toast: Toast | null;
  activeOutletId: string | undefined;
  /** Returns the function that unregisters the outlet. */
  registerOutlet: (outletId: string) => () => void;
}

const ToastOutletContext = createContext<ToastOutletState | null>(null);

interface ToastOutletProviderProps {
  toast: Toast | null;
  children: ReactNode;
}

export function ToastOutletProvider({ toast, children }: ToastOutletProviderProps): ReactElement {
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const registerOutlet = useCallback((outletId: string) => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, []);
  const state = useMemo(
    () => ({ toast, activeOutletId: outletIds.at(-1), registerOutlet }),
    [toast, outletIds, registerOutlet],
  );
  return <ToastOutletContext value={state}>{children}</ToastOutletContext>;
}

interface ToastOutletProps {
  /** Enables a toast's `onPress`. An overlay omits it, because it would cover the opened screen. */
  isPressable?: boolean;
}

/**
 * A native overlay covers the app's root view, so the root and each overlay have an outlet. Only
 * the most recently mounted outlet displays the toast.
 */
export function ToastOutlet({ isPressable = false }: ToastOutletProps): ReactElement | null {
  const outletId = useId();
  const { toast, activeOutletId, registerOutlet } = use(ToastOutletContext) ?? {};
  useEffect(() => registerOutlet?.(outletId), [registerOutlet, outletId]);

  if (!toast || activeOutletId !== outletId) {
    return null;
  }
  return (
    <ToastMessage
      key={toast.message}
      {...toast}
      onPress={isPressable ? toast.onPress : undefined}
    />
  );
}

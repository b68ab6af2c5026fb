import type { Language } from '@mobility/domain';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createI18n } from '../../i18n/create-i18n.ts';
import { ToastOutlet } from '../toast-outlet.tsx';
import { ToastProvider } from '../toast.tsx';

export function renderComponent(element: ReactElement, language: Language = 'en') {
  const i18n = createI18n(language);

  function Providers({ children }: { children: ReactNode }) {
    return (
      <GestureHandlerRootView>
        <I18nextProvider i18n={i18n}>
          <ToastProvider>
            <ToastOutlet>{children}</ToastOutlet>
          </ToastProvider>
        </I18nextProvider>
      </GestureHandlerRootView>
    );
  }
  return render(element, { wrapper: Providers });
}

import type { Language } from '@mobility/domain';
import { createInstance, type i18n as I18n } from 'i18next';
import { getMessages, type Messages } from './get-messages.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

/** Returns an initialized instance: with bundled messages, `init` completes synchronously. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: { translation: getMessages('en') },
      mn: { translation: getMessages('mn') },
    },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}

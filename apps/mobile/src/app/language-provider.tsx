import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useSelector } from 'react-redux';
import { createI18n } from '../i18n/create-i18n.ts';
import { getDeviceLanguage } from '../i18n/get-device-language.ts';
import { selectChosenLanguage } from '../state/session-slice.ts';

export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const language = useSelector(selectChosenLanguage) ?? getDeviceLanguage();
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

import type { Language } from '@mobility/domain';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return i18n.language === 'mn' ? 'mn' : 'en';
}

import type { Language } from '@mobility/domain';
import { getLocales } from 'expo-localization';

export function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'mn' ? 'mn' : 'en';
}

import { useLocales } from 'expo-localization';

import { chooseLanguage, type Language } from '@/domain/settings';
import { useSetting } from '@/stores/settings';

/** Resolves the language setting against the phone's languages. Needs no provider. */
export function useLanguage(): Language {
  const phoneLanguageCodes = useLocales().map((locale) => locale.languageCode);
  return chooseLanguage(useSetting('language'), phoneLanguageCodes);
}

import { useLocales } from 'expo-localization';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';

import { chooseLanguage } from '@/domain/settings';
import { FormatterContext } from '@/hooks/use-formatter';
import { createFormatter } from '@/lib/formatter';
import { i18n } from '@/lib/i18n';
import { useSetting } from '@/stores/settings';

/** Applies the rider's language and speed unit. */
export function LocaleProvider({ children }: { children: ReactNode }) {
  const phoneLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const language = chooseLanguage(useSetting('language'), phoneLanguageCodes);
  const unit = useSetting('units');
  const formatter = useMemo(
    () => createFormatter(i18n.getFixedT(language), language, unit),
    [language, unit],
  );

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

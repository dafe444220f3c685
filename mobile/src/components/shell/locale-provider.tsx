import { useLocales } from 'expo-localization';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';

import { FormatterContext } from '@/hooks/use-formatter';
import { useLanguage } from '@/hooks/use-language';
import { createFormatter, getDateOrder } from '@/lib/formatter';
import { i18n } from '@/lib/i18n';
import { useUnits } from '@/stores/settings';

/** Applies the rider's language, units and clock, and the date order of the phone's region. */
export function LocaleProvider({ children }: { children: ReactNode }) {
  const language = useLanguage();
  const units = useUnits();
  const dateOrder = getDateOrder(useLocales()[0].regionCode);
  const formatter = useMemo(
    () => createFormatter(i18n.getFixedT(language), language, units, dateOrder),
    [language, units, dateOrder],
  );

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

import { useLayoutEffect, useMemo, type ReactNode } from 'react';

import { FormatterContext } from '@/hooks/use-formatter';
import { useLanguage } from '@/hooks/use-language';
import { createFormatter } from '@/lib/formatter';
import { i18n } from '@/lib/i18n';
import { useSetting } from '@/stores/settings';

/** Applies the rider's language and speed unit. */
export function LocaleProvider({ children }: { children: ReactNode }) {
  const language = useLanguage();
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

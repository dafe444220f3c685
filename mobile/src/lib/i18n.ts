import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from '@/locales/en';
import { fr } from '@/locales/fr';

import { capitalize } from './capitalize';
import { prependAt, prependOf } from './french-prepositions';
import { PluralRules } from './plural-rules';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

if (!Intl.PluralRules) Object.assign(Intl, { PluralRules });

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, fr: { translation: fr } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});

// French messages write `{{spot, at}}` for "à" and a name, and `{{spot, of}}` for "de".
i18n.services.formatter?.add('at', prependAt);
i18n.services.formatter?.add('of', prependOf);
i18n.services.formatter?.add('capitalize', capitalize);

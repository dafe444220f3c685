import { i18n } from '@/lib/i18n';
import { PluralRules } from '@/lib/plural-rules';

const LANGUAGES = Object.keys(i18n.options.resources!);
const COUNTS = [-2, -1, 0, 0.5, 1, 1.5, 2, 11, 21, 101, 1000, 1001, 1000.5];

test.each(LANGUAGES)('selects the same categories as ICU in %s', (language) => {
  const selectCategories = (rules: Intl.PluralRules) => COUNTS.map((count) => rules.select(count));

  expect(selectCategories(new PluralRules(language))).toEqual(
    selectCategories(new Intl.PluralRules(language)),
  );
});

test('i18next uses the rules on an engine without Intl.PluralRules', () => {
  const property = jest.replaceProperty(globalThis, 'Intl', {
    NumberFormat: Intl.NumberFormat,
    getCanonicalLocales: Intl.getCanonicalLocales,
  } as typeof Intl);
  let texts: string[] = [];

  jest.isolateModules(() => {
    const isolatedI18n = jest.requireActual<{ i18n: typeof i18n }>('@/lib/i18n').i18n;
    isolatedI18n.addResources('fr', 'translation', { day_one: 'jour', day_other: 'jours' });
    const translate = isolatedI18n.getFixedT('fr') as (key: string, options: object) => string;
    texts = [0, 1, 2].map((count) => translate('day', { count }));
  });
  property.restore();

  expect(texts).toEqual(['jour', 'jour', 'jours']);
});

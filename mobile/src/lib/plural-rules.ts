import getPluralRules, { type Category, type Selector } from 'intl-pluralrules/factory';

/** The CLDR cardinal rules. Each receives an absolute value formatted in English, as "1,000.5". */
const SELECTORS: Record<string, Selector> = {
  en: (count) => (count === '1' ? 'one' : 'other'),
  fr: (count) => (Number(count) < 2 ? 'one' : 'other'),
};

/** French "many", for whole millions, is omitted: no text has that form. */
const CATEGORIES: Category[] = ['one', 'other'];

/**
 * A cardinal `Intl.PluralRules` for the app's languages, which Hermes lacks and i18next requires.
 * The package's default entry would bundle the rules of every locale.
 */
export const PluralRules = getPluralRules(
  // The factory takes and returns constructors, but its declaration names their instance types.
  Intl.NumberFormat as unknown as Intl.NumberFormat,
  (language) => SELECTORS[language],
  () => CATEGORIES,
  () => (_start, end) => end,
) as unknown as typeof Intl.PluralRules;

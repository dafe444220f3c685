import { en } from '@/locales/en';
import { fr } from '@/locales/fr';

/** Omits date patterns, in which a straight quote is syntax. */
function listTexts(resource: object): string[] {
  return Object.entries(resource).flatMap(([key, value]: [string, string | object]) => {
    if (key.endsWith('Pattern')) return [];
    return typeof value === 'string' ? value : listTexts(value);
  });
}

test('both languages use the typographic apostrophe', () => {
  expect(listTexts({ en, fr }).filter((text) => text.includes("'"))).toEqual([]);
});

test('French punctuation has no breaking space beside it', () => {
  expect(listTexts(fr).filter((text) => / [:;?!»]|« /.test(text))).toEqual([]);
});

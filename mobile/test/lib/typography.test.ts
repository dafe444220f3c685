import { en } from '@/locales/en';
import { fr } from '@/locales/fr';

function listTexts(resource: object): string[] {
  return Object.values(resource).flatMap((value: string | object) =>
    typeof value === 'string' ? value : listTexts(value),
  );
}

test('both languages use the typographic apostrophe', () => {
  expect(listTexts({ en, fr }).filter((text) => text.includes("'"))).toEqual([]);
});

test('French punctuation has no breaking space beside it', () => {
  expect(listTexts(fr).filter((text) => / [:;?!»]|« /.test(text))).toEqual([]);
});

test('no text has a fixed metric quantity, which would ignore the rider’s units', () => {
  const pattern = /(\d|\}\})\s?([kcm]?m|°C)(?![\p{L}²’])/u;
  expect(listTexts({ en, fr }).filter((text) => pattern.test(text))).toEqual([]);
});

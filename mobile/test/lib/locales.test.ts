import { en } from '@/locales/en';
import { fr } from '@/locales/fr';

/** Returns each message with its dotted key. */
function listMessages(resource: object, prefix = ''): [key: string, message: string][] {
  return Object.entries(resource).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + name, value]] : listMessages(value, `${prefix}${name}.`),
  );
}

function listKeys(resource: object): string[] {
  return listMessages(resource)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(resource: object): Record<string, Set<string>> {
  return Object.fromEntries(
    listMessages(resource).map(([key, message]) => [key, new Set(message.match(/\{\{\w+/g))]),
  );
}

describe('the French messages', () => {
  test('have the English keys', () => {
    expect(listKeys(fr)).toEqual(listKeys(en));
  });

  test('have the English placeholders', () => {
    expect(getPlaceholdersByKey(fr)).toEqual(getPlaceholdersByKey(en));
  });
});

describe.each(Object.entries({ en, fr }))('the %s messages', (_language, resource) => {
  test('are not blank', () => {
    expect(listMessages(resource).filter(([, message]) => message.trim() === '')).toEqual([]);
  });

  test('have a plural form for each singular form', () => {
    const keys = listKeys(resource);
    const expectedKeys = keys
      .filter((key) => key.endsWith('_one'))
      .map((key) => key.replace(/_one$/, '_other'));

    expect(keys).toEqual(expect.arrayContaining(expectedKeys));
  });
});

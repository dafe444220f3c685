import { shortenText } from '@/domain/text';

test.each(['abcdefghij', '🌊'.repeat(10)])('keeps %s, which is at the limit', (text) => {
  expect(shortenText(text, 10)).toBe(text);
});

test('counts the ellipsis within the limit', () => {
  expect(shortenText('🌊'.repeat(11), 10)).toBe(`${'🌊'.repeat(9)}…`);
});

test('leaves no space before the ellipsis', () => {
  expect(shortenText('abcdefgh ijk', 10)).toBe('abcdefgh…');
});

test.each([
  ['a joined emoji', '🏄‍♀️'],
  ['a skin tone', '🏄🏽'],
  ['a flag', '🇫🇷'],
  ['a tag sequence', '🏴󠁧󠁢󠁷󠁬󠁳󠁿'],
  ['a keycap', '1️⃣'],
  ['a combining accent', 'e\u0301'],
])('does not split %s', (_name, grapheme) => {
  expect(shortenText(`abcdefgh${grapheme} beach`, 10)).toBe('abcdefgh…');
});

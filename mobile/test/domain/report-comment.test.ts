import { normalizeComment } from '@/domain/reports/comment';

test.each(['\n', '\r\n', '\v', '\f', '\t', '\u0085', '\u2028', '\u2029', '\u001e', '\n\u200b'])(
  'a run of %j becomes one space',
  (separator) => {
    expect(normalizeComment(`${separator}a${separator.repeat(90)}b${separator}`)).toBe('a b');
  },
);

test('bidi controls are removed', () => {
  expect(normalizeComment('\u202e83\u202c \u2067kt\u2069\u200f')).toBe('83 kt');
});

test.each(['\u0301', '\u0e49', '\u20dd', '\u0301\u200d', '\u0301\u202e'])(
  'a stack of %j is cut to three code points',
  (marks) => {
    expect(normalizeComment(`a${marks.repeat(90)}`)).toHaveLength(4);
  },
);

test.each([
  'Vie\u0323\u0302t',
  'น้ำขึ้น',
  'رياح قوية',
  '🏄🏽‍♀️ 1️⃣',
  '\u{1F3F4}\u{E0067}\u{E0062}\u{E0077}\u{E006C}\u{E0073}\u{E007F}',
])('%s is unchanged', (comment) => {
  expect(normalizeComment(comment)).toBe(comment);
});

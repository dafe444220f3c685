import { parseDecimal } from '@/domain/decimal';

describe('parseDecimal', () => {
  test.each([
    ['47.65', 47.65],
    ['47,65', 47.65],
    ['−2.76', -2.76],
    ['-2,76', -2.76],
    ['+3', 3],
    [' 12\u00A0', 12],
    [',5', 0.5],
    ['2,', 2],
    ['0', 0],
    ['-0', 0],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  test.each(['', ' ', '-', ',', '1,2,3', '1,000.5', '1 2', '12 kt', '1e3', '0x10', 'Infinity'])(
    'returns null for "%s"',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );

  test('returns null when the number overflows', () => {
    expect(parseDecimal('9'.repeat(400))).toBeNull();
  });
});

import { roundDecimal } from '@/domain/decimal';
import type { Language } from '@/domain/settings';

export const MISSING_VALUE = '–';
export const NO_BREAK_SPACE = '\u00A0';
const DECIMAL_SEPARATORS = { en: '.', fr: ',' };

export type NumberFormat = ReturnType<typeof createNumberFormat>;

export function createNumberFormat(language: Language) {
  /** Rounds to at most `decimals` decimals, and never shows a negative zero. */
  function formatNumber(value: number | null, decimals = 0): string {
    if (value === null) return MISSING_VALUE;
    return String(roundDecimal(value, decimals))
      .replace('.', DECIMAL_SEPARATORS[language])
      .replace('-', '−');
  }

  /** For a unit that no setting converts, such as hours. */
  function formatQuantity(value: number | null, unitLabel: string, decimals = 0): string {
    if (value === null) return MISSING_VALUE;
    return `${formatNumber(value, decimals)}${NO_BREAK_SPACE}${unitLabel}`;
  }

  return { formatNumber, formatQuantity };
}

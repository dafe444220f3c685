/** Typed and stepped values are rounded to this many decimals. */
export const INPUT_DECIMALS = 1;

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/**
 * Parses typed text with a decimal point or comma and an optional sign (U+2212 included).
 * Returns null for empty text and for anything else, such as an exponent or a unit.
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace('\u2212', '-').replace(',', '.');
  if (!DECIMAL_PATTERN.test(normalizedText)) return null;
  const value = Number(normalizedText);
  // Adding 0 converts -0 to 0.
  return Number.isFinite(value) ? value + 0 : null;
}

export function roundDecimal(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}

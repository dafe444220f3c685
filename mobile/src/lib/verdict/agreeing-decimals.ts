import { roundDecimal } from '@/domain/decimal';

import type { Measure } from '../formatting/quantity-format';

/** JavaScript prints a smaller number with an exponent. */
const MAX_DECIMALS = 6;

/**
 * Returns the fewest decimals with which `predicate` gives the same result for the displayed
 * `values` as for the stored ones. `predicate` must not depend on the unit.
 */
export function findAgreeingDecimals<const Values extends readonly number[]>(
  measure: Measure,
  values: Values,
  predicate: (...values: Values) => boolean,
): number {
  const expected = predicate(...values);
  for (let decimals = measure.inputDecimals; decimals < MAX_DECIMALS; decimals += 1) {
    const displayed = values.map((value) => roundDecimal(measure.convert(value), decimals));
    if (predicate(...(displayed as readonly number[] as Values)) === expected) return decimals;
  }
  return MAX_DECIMALS;
}

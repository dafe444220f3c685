import { roundDecimal } from '@/domain/decimal';
import { getDisplayedValue } from '@/domain/units';
import { isAbove } from '@/domain/verdict/measure-checks';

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

/**
 * Returns `limit` in the stored unit, rounded as its form displays it: 25 kt is 46 km/h. The limit
 * stays exact if rounding would change how `value` compares with it.
 */
export function roundLimit(measure: Measure, limit: number | null, value: number | null) {
  if (limit === null) return null;
  const roundedLimit = getDisplayedValue(limit, measure) / measure.factor;
  const isEquivalent =
    value === null ||
    (isAbove(value, limit) === isAbove(value, roundedLimit) &&
      isAbove(limit, value) === isAbove(roundedLimit, value));
  return isEquivalent ? roundedLimit : limit;
}

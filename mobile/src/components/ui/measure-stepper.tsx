import { useState } from 'react';

import { getDisplayedMax, getDisplayedValue } from '@/domain/units';
import type { Measure } from '@/lib/formatting/quantity-format';

import { Stepper, type StepperProps } from './stepper';

export interface MeasureStepperProps extends Omit<StepperProps, 'unit' | 'step' | 'decimals'> {
  measure: Measure;
}

/** A stepper that is edited in the rider's unit. `value`, `max` and `onChange` use the stored unit. */
export function MeasureStepper({
  measure,
  value,
  max,
  onChange,
  ...stepperProps
}: MeasureStepperProps) {
  const [initialValue] = useState(value);

  function getInputValue(storedValue: number | null): number | null {
    return storedValue === null ? null : getDisplayedValue(storedValue, measure);
  }

  function handleChange(inputValue: number | null): void {
    if (inputValue === null) onChange(null);
    // The initial displayed value maps to the initial stored value, with no rounding error.
    else if (inputValue === getInputValue(initialValue)) onChange(initialValue);
    else onChange(inputValue / measure.factor);
  }

  return (
    <Stepper
      value={getInputValue(value)}
      onChange={handleChange}
      unit={measure.unitLabel}
      step={measure.step}
      decimals={measure.inputDecimals}
      max={getDisplayedMax(max, measure)}
      {...stepperProps}
    />
  );
}

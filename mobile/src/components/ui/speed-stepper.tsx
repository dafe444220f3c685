import { useState } from 'react';

import { convertToKnots, getDisplayedSpeed, getMaxSpeed, type SpeedUnit } from '@/domain/units';
import { useFormatter } from '@/hooks/use-formatter';

import { Stepper, type StepperProps } from './stepper';

const SPEED_STEPS: Record<SpeedUnit, number> = { kt: 1, kmh: 1, ms: 0.5, mph: 1 };

interface SpeedStepperProps extends Omit<
  StepperProps,
  'value' | 'onChange' | 'unit' | 'step' | 'max' | 'windKt'
> {
  valueKt: number | null;
  onChange: (valueKt: number | null) => void;
  maxKt: number;
  /** False for a speed difference, which the wind scale does not describe. */
  hasWindColor?: boolean;
}

/** A stepper for a speed that is stored in knots and edited in the rider's unit. */
export function SpeedStepper({
  valueKt,
  onChange,
  maxKt,
  hasWindColor = true,
  ...stepperProps
}: SpeedStepperProps) {
  const { units, speedUnitLabel } = useFormatter();
  const unit = units.speed;
  const [initialKt] = useState(valueKt);

  function handleChange(speed: number | null): void {
    if (speed === null) onChange(null);
    // The initial displayed value maps to the initial value in knots, with no rounding error.
    else if (speed === getDisplayedSpeed(initialKt, unit)) onChange(initialKt);
    else onChange(convertToKnots(speed, unit));
  }

  return (
    <Stepper
      value={getDisplayedSpeed(valueKt, unit)}
      onChange={handleChange}
      unit={speedUnitLabel}
      step={SPEED_STEPS[unit]}
      max={getMaxSpeed(maxKt, unit)}
      windKt={hasWindColor && valueKt !== null ? Math.max(valueKt, 0) : null}
      {...stepperProps}
    />
  );
}

import { useFormatter } from '@/hooks/use-formatter';

import { MeasureStepper, type MeasureStepperProps } from './measure-stepper';

interface SpeedStepperProps extends Omit<
  MeasureStepperProps,
  'measure' | 'value' | 'max' | 'windKt'
> {
  valueKt: number | null;
  maxKt: number;
  /** False for a speed difference, which the wind scale does not describe. */
  hasWindColor?: boolean;
}

/** A stepper for a speed that is stored in knots, in the colour of the wind scale. */
export function SpeedStepper({
  valueKt,
  maxKt,
  hasWindColor = true,
  ...stepperProps
}: SpeedStepperProps) {
  const { measures } = useFormatter();
  return (
    <MeasureStepper
      measure={measures.speed}
      value={valueKt}
      max={maxKt}
      windKt={hasWindColor && valueKt !== null ? Math.max(valueKt, 0) : null}
      {...stepperProps}
    />
  );
}

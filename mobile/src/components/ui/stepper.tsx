import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { INPUT_DECIMALS, roundDecimal } from '@/domain/decimal';
import { useColors } from '@/hooks/use-colors';

import { EditableTile, type EditableTileProps } from './editable-tile';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 100;

export interface StepperProps extends EditableTileProps {
  step: number;
  /** The buttons stay between 0 and `max`. A typed value is not clamped: the form validates it. */
  max: number;
}

/** A non-negative number that is typed, or changed by minus and plus buttons. */
export function Stepper({ step, max, ...tileProps }: StepperProps) {
  const { t } = useTranslation();
  const { label, value, decimals = INPUT_DECIMALS, onChange } = tileProps;

  function changeValue(delta: number): void {
    const clampedValue = Math.min(Math.max((value ?? 0) + delta, 0), max);
    onChange(roundDecimal(clampedValue, decimals));
  }

  return (
    <View style={styles.stepper}>
      <StepButton
        icon="remove"
        label={t('controls.stepper.decrease', { label })}
        onStep={() => changeValue(-step)}
      />
      <EditableTile {...tileProps} />
      <StepButton
        icon="add"
        label={t('controls.stepper.increase', { label })}
        onStep={() => changeValue(step)}
      />
    </View>
  );
}

interface StepButtonProps {
  icon: IconName;
  label: string;
  /** Called once per tap, and repeatedly while the button is held. */
  onStep: () => void;
}

export function StepButton({ icon, label, onStep }: StepButtonProps) {
  const colors = useColors();
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  useEffect(() => {
    if (!isHeld) return;
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  function startRepeating(): void {
    onStep();
    setIsHeld(true);
  }

  return (
    <Touchable
      label={label}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onStep}
      onLongPress={startRepeating}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
    >
      <View style={[styles.disc, { backgroundColor: colors.selected }]}>
        <Icon name={icon} color="onSelected" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  button: { alignItems: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderRadius: RADIUS.pill,
  },
});

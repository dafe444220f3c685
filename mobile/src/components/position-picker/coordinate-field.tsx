import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { TextField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import {
  negateCoordinateText,
  splitCoordinatePair,
  type Axis,
  type PositionText,
} from '@/domain/coordinates';
import { isLink } from '@/domain/map-link';

/** The iOS numeric keypad has neither a minus sign nor letters. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
/** Fits "−123.45678". Where two such fields do not fit side by side, they are stacked. */
const MIN_FIELD_WIDTH = 152;

interface CoordinateFieldProps {
  axis: Axis;
  /** Receives the text of this field, or of both for a pair. */
  onEnter: (text: Partial<PositionText>, shouldValidate: boolean) => void;
  onSubmitEditing: () => void;
}

export function CoordinateField({ axis, onEnter, onSubmitEditing }: CoordinateFieldProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { trigger } = useFormContext<PositionText>();
  const {
    field: { ref, value },
    fieldState: { error, invalid },
  } = useController<PositionText>({ name: axis });

  function changeText(text: string): void {
    // A pair that is being typed is incomplete, so it is split on blur.
    const isKeystroke = Math.abs(text.length - value.length) === 1;
    const pair = isKeystroke ? null : splitCoordinatePair(text);
    onEnter(pair ?? { [axis]: text }, invalid || pair !== null || isLink(text));
  }

  function finishEditing(): void {
    const pair = splitCoordinatePair(value);
    if (pair) onEnter(pair, true);
    else if (value !== '') void trigger(axis);
  }

  return (
    <TextField
      ref={ref}
      label={t(`position.${axis}.label`)}
      value={value}
      placeholder={axis === 'latitude' ? t('position.placeholder') : undefined}
      error={error?.message}
      keyboardType={KEYBOARD_TYPE}
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="next"
      submitBehavior="submit"
      onChangeText={changeText}
      onBlur={finishEditing}
      onSubmitEditing={onSubmitEditing}
      style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}
      accessory={
        <Touchable
          label={t(`position.${axis}.negate`)}
          onPress={() => onEnter({ [axis]: negateCoordinateText(value) }, invalid)}
        >
          <AppText variant="strong" color="brand" isCentered isDense>
            +/−
          </AppText>
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1 },
});

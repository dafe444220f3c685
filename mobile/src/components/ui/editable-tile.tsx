import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';

import { DENSE_FONT_SCALE_LIMIT, MIN_TARGET_SIZE, SPACING, TEXT_VARIANTS } from '@/constants/theme';
import { INPUT_DECIMALS, parseDecimal, roundDecimal } from '@/domain/decimal';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';

import { AppText } from './app-text';
import { tileStyles, useTileColors, VALUE_VARIANTS, type TileSide } from './value-tile';

const MAX_TEXT_LENGTH = 5;

export interface EditableTileProps {
  /** Read by screen readers. */
  label: string;
  /** Null while the text is empty or is not a number. */
  value: number | null;
  onChange: (value: number | null) => void;
  unit: string;
  /** Decimals that a typed value keeps. */
  decimals?: number;
  /** Colours the tile from the wind scale. */
  windKt?: number | null;
  /** Colours the tile as a swell height or period. */
  isSwell?: boolean;
  size?: 'small' | 'large';
  side?: TileSide;
  hasError?: boolean;
  /** Lets a form focus the field when it is invalid. */
  ref?: Ref<{ focus: () => void }>;
}

/** A value tile whose number can be typed. */
export function EditableTile({
  label,
  value,
  onChange,
  unit,
  decimals = INPUT_DECIMALS,
  windKt = null,
  isSwell,
  size = 'large',
  side,
  hasError,
  ref,
}: EditableTileProps) {
  const colors = useColors();
  const { formatNumber } = useFormatter();
  const { backgroundColor, color } = useTileColors(windKt, isSwell);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  // The draft text is shown while it represents `value`, so that a render preserves "2,".
  const [draft, setDraft] = useState<{ text: string; value: number | null } | null>(null);
  const formattedValue = value === null ? '' : formatNumber(value, decimals);
  const text = draft?.value === value ? draft.text : formattedValue;
  const validBorderColor = isFocused ? colors.brand : backgroundColor;

  function focusInput(): void {
    inputRef.current?.focus();
  }
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  function handleChangeText(typedText: string): void {
    const parsedValue = parseDecimal(typedText);
    const typedValue = parsedValue === null ? null : roundDecimal(parsedValue, decimals);
    setDraft({ text: typedText, value: typedValue });
    onChange(typedValue);
  }

  function handleBlur(): void {
    setIsFocused(false);
    if (value !== null) setDraft(null);
  }

  return (
    <Pressable
      testID="input-target"
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
      style={styles.target}
    >
      <View
        style={[
          tileStyles.tile,
          tileStyles[size],
          side && tileStyles[side],
          styles.tile,
          { backgroundColor, borderColor: hasError ? colors.onNo : validBorderColor },
        ]}
      >
        <View style={[tileStyles.content, styles.content]}>
          <View>
            {/* An invisible copy of the text sizes the input to its content. */}
            <AppText aria-hidden variant={VALUE_VARIANTS[size]} isDense style={styles.sizer}>
              {text || '0'}
            </AppText>
            <TextInput
              ref={inputRef}
              aria-label={label}
              accessibilityHint={unit}
              inputMode="decimal"
              returnKeyType="done"
              selectTextOnFocus
              maxLength={MAX_TEXT_LENGTH}
              maxFontSizeMultiplier={DENSE_FONT_SCALE_LIMIT}
              value={text}
              onChangeText={handleChangeText}
              onFocus={() => setIsFocused(true)}
              onBlur={handleBlur}
              style={[TEXT_VARIANTS[VALUE_VARIANTS[size]], styles.input, { color }]}
            />
          </View>
          <AppText aria-hidden variant="unit" isDense style={[styles.unit, { color }]}>
            {unit}
          </AppText>
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  tile: { minWidth: 72, paddingHorizontal: 0, borderWidth: 2 },
  content: { flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: 0 },
  sizer: { opacity: 0, paddingHorizontal: SPACING.xxs },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    // In a single-line input, iOS offsets text that has a line height, and Android pads the font.
    lineHeight: undefined,
    includeFontPadding: false,
    textAlign: 'center',
    textAlignVertical: 'center',
  },
  unit: { paddingBottom: SPACING.xxs, paddingRight: SPACING.xxs },
});

import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { FONTS, RADIUS, SPACING, TEXT_VARIANTS } from '@/constants/theme';
import { countCodePoints } from '@/domain/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  error?: string;
  /** Shows a code point counter. Longer text is kept, and the form's schema rejects it. */
  lengthLimit?: number;
  /** Drawn inside the field, after the text. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  lengthLimit,
  accessory,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(inputProps.value);
  const validBorderColor = isFocused ? colors.brand : colors.fieldBorder;
  return (
    <View style={[styles.container, style]}>
      <View style={styles.labelRow}>
        <FieldLabel label={label} />
        {lengthLimit !== undefined && (
          <AppText variant="caption" color={length > lengthLimit ? 'onNo' : 'textSecondary'}>
            {length}/{lengthLimit}
          </AppText>
        )}
      </View>
      <View
        style={[
          fieldStyles.frame,
          { backgroundColor: colors.card, borderColor: error ? colors.onNo : validBorderColor },
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            Boolean(accessory) && styles.besideAccessory,
            { color: colors.text },
          ]}
          {...inputProps}
        />
        {accessory}
      </View>
      <FieldError message={error} />
    </View>
  );
}

export function FieldLabel({ label }: { label: string }) {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.label}>
      {label}
    </AppText>
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="caption" color="onNo" role="alert">
      {message}
    </AppText>
  );
}

export const fieldStyles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
  },
});

const styles = StyleSheet.create({
  container: { gap: 6 },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  label: { flexShrink: 1 },
  input: {
    flex: 1,
    minHeight: 46,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.medium,
    fontSize: TEXT_VARIANTS.rowTitle.fontSize,
  },
  besideAccessory: { paddingRight: 0 },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});

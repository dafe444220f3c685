import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  DENSE_FONT_SCALE_LIMIT,
  TEXT_VARIANTS,
  type ColorName,
  type TextVariant,
} from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Limits the system text scale, for text in tiles, tables and bars. */
  isDense?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isDense,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={isDense ? DENSE_FONT_SCALE_LIMIT : 2}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});

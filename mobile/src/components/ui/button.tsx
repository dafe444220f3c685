import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { fill: 'brand', text: 'onBrand' },
  secondary: { fill: 'brandTint', text: 'brand' },
  destructive: { fill: 'no', text: 'onNo' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

/** Replaces the reduced opacity of `Touchable`, so that the label stays legible. */
const DISABLED_COLORS = { fill: 'muted', text: 'textSecondary' } as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  variant = 'primary',
  icon,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}: ButtonProps) {
  const colors = useColors();
  const { fill, text } = touchableProps.disabled ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isBusy && <Icon name={icon} color={text} />}
      <AppText variant="action" color={text} isCentered style={styles.label}>
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
}

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  color?: ColorName;
}

/** A button drawn as a link, for headers and secondary actions. */
export function TextButton({ color = 'brand', ...touchableProps }: TextButtonProps) {
  return (
    <Touchable {...touchableProps}>
      <AppText variant="strong" color={color} isDense>
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconButton({ icon, color, size = 24, style, ...touchableProps }: IconButtonProps) {
  return (
    <Touchable style={[styles.iconButton, style]} {...touchableProps}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 50,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    opacity: 1,
  },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center' },
});

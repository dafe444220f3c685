import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET_SIZE } from '@/constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Read by screen readers. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a label, a role, a MIN_TARGET_SIZE target and pressed feedback. */
export function Touchable({ label, role = 'button', style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        pressableProps.disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

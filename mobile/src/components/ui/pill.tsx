import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface PillProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** 'checkbox' where several pills can be selected. */
  role?: 'radio' | 'checkbox';
  renderIcon?: (color: ColorName) => ReactNode;
  /** Shows a badge. Screen readers read this text after the label. */
  error?: string;
  /** A longer label is truncated. */
  maxWidth?: number;
}

export function Pill({
  label,
  isSelected,
  onPress,
  role = 'radio',
  renderIcon,
  error,
  maxWidth,
}: PillProps) {
  const colors = useColors();
  const textColor = isSelected ? 'onSelected' : 'textSecondary';
  return (
    <Touchable
      label={error ? `${label}, ${error}` : label}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <View
        style={[
          styles.pill,
          { maxWidth, backgroundColor: isSelected ? colors.selected : colors.muted },
        ]}
      >
        {renderIcon?.(textColor)}
        <AppText variant="caption" color={textColor} numberOfLines={1} isDense style={styles.label}>
          {label}
        </AppText>
        {error && <Icon name="alert-circle" size={16} color={isSelected ? textColor : 'onNo'} />}
      </View>
    </Touchable>
  );
}

interface PillGroupProps {
  /** Names the group for screen readers. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One scrolling row of single-choice pills, with the page's side padding. */
export function PillStrip({ label, style, children }: PillGroupProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, style]}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

/** Pills that wrap onto as many rows as they need, for forms. */
export function PillWrap({ label, style, children }: PillGroupProps) {
  return (
    <View role="group" aria-label={label} style={[styles.wrap, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

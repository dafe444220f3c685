import { createContext, useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

/** Receives the horizontal centre of a strip's selected pill. Null outside a strip. */
const SelectedCenterContext = createContext<((centerX: number) => void) | null>(null);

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
  const setSelectedCenterX = useContext(SelectedCenterContext);
  const centerXRef = useRef<number>(null);
  useEffect(() => {
    if (isSelected && centerXRef.current !== null) setSelectedCenterX?.(centerXRef.current);
  }, [isSelected, setSelectedCenterX]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    centerXRef.current = layout.x + layout.width / 2;
    if (isSelected) setSelectedCenterX?.(centerXRef.current);
  }

  return (
    <Touchable
      onLayout={setSelectedCenterX ? handleLayout : undefined}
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

/** One scrolling row of single-choice pills, which keeps the selected one in view. */
export function PillStrip({ label, style, children }: PillGroupProps) {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [width, setWidth] = useState(0);
  const [selectedCenterX, setSelectedCenterX] = useState<number | null>(null);
  useEffect(() => {
    if (selectedCenterX === null || width === 0) return;
    const x = Math.max(0, selectedCenterX - width / 2);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedCenterX, width, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, style]}
      contentContainerStyle={styles.stripContent}
    >
      <SelectedCenterContext value={setSelectedCenterX}>{children}</SelectedCenterContext>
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

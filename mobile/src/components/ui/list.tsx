import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ON_HERO_COLOR, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { Card } from './card';
import { Icon } from './icon';
import { Touchable } from './touchable';

export function Divider() {
  const colors = useColors();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

/** Renders a divider between its children. */
export function DividedList({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of rows. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.listCard}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

/** The tinted square behind a row's icon, which is drawn in the brand colour. */
export function IconTile({ children }: { children: ReactNode }) {
  const colors = useColors();
  return <View style={[styles.iconTile, { backgroundColor: colors.brandTint }]}>{children}</View>;
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A problem with the row's record, shown under the subtitle. */
  error?: string;
  /** A short value before the chevron. */
  detail?: string;
  icon?: ReactNode;
  onPress: () => void;
  /** Makes the row one choice of several: a tick replaces the chevron. */
  isSelected?: boolean;
}

export function ListRow({
  title,
  subtitle,
  error,
  detail,
  icon,
  onPress,
  isSelected,
}: ListRowProps) {
  const isSelectable = isSelected !== undefined;
  return (
    <Touchable
      label={[title, subtitle, error, detail].filter(Boolean).join(', ')}
      role={isSelectable ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <IconTile>{icon}</IconTile>}
      <RowText title={title} subtitle={subtitle} error={error} />
      {detail && (
        <AppText variant="caption" color="textSecondary" style={styles.detail}>
          {detail}
        </AppText>
      )}
      {isSelected && <Icon name="checkmark" size={22} color="brand" />}
      {!isSelectable && <Icon name="chevron-forward" size={18} color="fieldBorder" />}
    </Touchable>
  );
}

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target; the switch only displays `value`. */
export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps) {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 20 : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      label={title}
      accessibilityHint={subtitle}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowText title={title} subtitle={subtitle} />
      <View style={[styles.track, { backgroundColor: value ? colors.brand : colors.fieldBorder }]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

export function CheckboxRow({ title, subtitle, value, onChange }: SwitchRowProps) {
  return (
    <Touchable
      label={[title, subtitle].filter(Boolean).join(', ')}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={value ? 'brand' : 'textSecondary'}
      />
      <RowText title={title} subtitle={subtitle} />
    </Touchable>
  );
}

function RowText({ title, subtitle, error }: Pick<ListRowProps, 'title' | 'subtitle' | 'error'>) {
  return (
    <View style={styles.rowText}>
      <AppText variant="rowTitle">{title}</AppText>
      {subtitle && (
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      )}
      {error && (
        <AppText variant="caption" color="onNo">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1 },
  listCard: { paddingVertical: 0 },
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: RADIUS.md,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.sm,
  },
  rowText: { flex: 1, gap: SPACING.xxs },
  detail: { maxWidth: '45%', textAlign: 'right' },
  track: { width: 50, padding: SPACING.xxs, borderRadius: RADIUS.pill },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.pill, backgroundColor: ON_HERO_COLOR },
});

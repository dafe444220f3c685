import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  /** Null selects no option. */
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One choice among a few short options, in a row that fills the available width. */
export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange } = props;
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.muted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.thumb,
                isSelected && { backgroundColor: colors.thumb, boxShadow: SHADOWS.card },
              ]}
            >
              <AppText
                variant={isSelected ? 'strong' : 'label'}
                color={isSelected ? 'text' : 'textSecondary'}
                isCentered
                isDense
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Segments that do not fit wrap to another row, so that no label breaks inside a word.
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: MIN_TARGET_SIZE / 2 },
  segment: { flexGrow: 1, flexShrink: 1, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.pill,
  },
});

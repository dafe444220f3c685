import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Icon } from './icon';
import { Touchable } from './touchable';

const STAR_VALUES = [1, 2, 3, 4, 5];

/** An empty star is an outline, so that the rating does not depend on colour alone. */
function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      color={isFilled ? 'star' : 'fieldBorder'}
      size={size}
    />
  );
}

/** A read-only rating from 1 to 5. */
export function Stars({ rating, size = 14 }: { rating: number; size?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('stars', { count: rating })} style={styles.stars}>
      {STAR_VALUES.map((value) => (
        <Star key={value} isFilled={value <= rating} size={size} />
      ))}
    </View>
  );
}

interface StarInputProps {
  /** Names the group for screen readers. */
  label: string;
  rating: number | null;
  onChange: (rating: number) => void;
}

export function StarInput({ label, rating, onChange }: StarInputProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} style={styles.input}>
      {STAR_VALUES.map((value) => (
        <Touchable
          key={value}
          role="radio"
          label={t('stars', { count: value })}
          aria-checked={value === rating}
          onPress={() => onChange(value)}
        >
          <Star isFilled={value <= (rating ?? 0)} size={36} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { flexDirection: 'row', gap: SPACING.xs },
  stars: { flexDirection: 'row', gap: 1 },
});

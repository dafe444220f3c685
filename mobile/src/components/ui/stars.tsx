import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';

export const STAR_VALUES = [1, 2, 3, 4, 5];

/** An empty star is an outline, so that the rating does not depend on colour alone. */
export function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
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

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: 1 },
});

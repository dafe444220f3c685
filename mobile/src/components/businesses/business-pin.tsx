import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MIN_TARGET_SIZE } from '@/constants/theme';
import type { BusinessCategory } from '@/domain/business';
import { useColors } from '@/hooks/use-colors';

import { CategoryIcon } from './category-icon';

/** In a 44 × 44 box, with the tip at the bottom centre. */
const PIN_PATH = 'M22 43C16 35 7 27 7 17A15 15 0 1 1 37 17C37 27 28 35 22 43Z';
const SELECTED_SCALE = 1.25;

interface BusinessPinProps {
  category: BusinessCategory;
  isSelected: boolean;
}

export function BusinessPin({ category, isSelected }: BusinessPinProps) {
  const colors = useColors();
  const scale = isSelected ? SELECTED_SCALE : 1;
  const size = MIN_TARGET_SIZE * scale;
  return (
    // Android sizes a marker's bitmap from its first native child, so this view is not flattened.
    <View
      collapsable={false}
      style={[styles.pin, { width: size, height: size, paddingTop: 9 * scale }]}
    >
      <Svg width={size} height={size} viewBox="0 0 44 44" style={StyleSheet.absoluteFill}>
        <Path
          d={PIN_PATH}
          fill={isSelected ? colors.text : colors.brand}
          stroke={colors.card}
          strokeWidth={2}
        />
      </Svg>
      <CategoryIcon category={category} color="onBrand" size={16 * scale} isFilled />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center' },
});

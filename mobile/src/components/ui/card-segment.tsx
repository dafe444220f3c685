import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface CardSegmentProps extends Pick<ViewProps, 'style' | 'children'> {
  isFirst: boolean;
  isLast: boolean;
  isSelected?: boolean;
}

/** One row of a card in a virtualized list, where no view can wrap the rows. */
export function CardSegment({ isFirst, isLast, isSelected, style, children }: CardSegmentProps) {
  const colors = useColors();
  const backgroundColor = isSelected ? colors.brandTint : colors.card;
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor, borderColor: colors.border },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
});

import { memo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Text, type TextProps } from 'react-native-svg';

import { SPACING, TEXT_VARIANTS, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { createVisibleLayoutHandler } from '@/lib/layout-handler';

const CARD_BORDER_WIDTH = 1;

/** Measures a chart's width. The initial value is a card's inner width, for the first render. */
export function useChartWidth(cardPadding: number = SPACING.lg) {
  const { width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(
    windowWidth - 2 * (SPACING.lg + cardPadding + CARD_BORDER_WIDTH),
  );
  return { width, onWidthChange: setWidth };
}

interface ChartCanvasProps extends ReturnType<typeof useChartWidth> {
  height: number;
  /** The chart's text equivalent. */
  label: string;
  children: ReactNode;
}

export function ChartCanvas({ width, onWidthChange, height, label, children }: ChartCanvasProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      collapsable={false}
      onLayout={createVisibleLayoutHandler((layout) => onWidthChange(layout.width))}
    >
      <Svg aria-hidden width={width} height={height}>
        {children}
      </Svg>
    </View>
  );
}

type ChartLabelProps = Omit<TextProps, 'color'> & { color?: ColorName };

/** Memoized, because most axis labels are the same on every day. */
export const ChartLabel = memo(function ChartLabel({
  color = 'textSecondary',
  ...textProps
}: ChartLabelProps) {
  const colors = useColors();
  const { fontFamily, fontSize } = TEXT_VARIANTS.micro;
  return (
    <Text
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={colors[color]}
      textAnchor="middle"
      {...textProps}
    />
  );
});

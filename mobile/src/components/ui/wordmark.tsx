import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Stop, Text } from 'react-native-svg';

import { FONTS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export function Wordmark() {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View accessible role="heading" aria-label="Shorecall">
      <Svg aria-hidden width={120} height={32}>
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={6}
            x2={0}
            y2={26}
          >
            <Stop offset={0.48} stopColor={colors.wordmarkTop} />
            <Stop offset={0.52} stopColor={colors.wordmarkBottom} />
          </LinearGradient>
        </Defs>
        <Text
          x={60}
          y={25}
          textAnchor="middle"
          fontFamily={FONTS.display}
          fontSize={26}
          fill={`url(#${gradientId})`}
        >
          SHORECALL
        </Text>
      </Svg>
    </View>
  );
}

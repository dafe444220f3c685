import Svg, { Path } from 'react-native-svg';

import { SPORT_ICON_PATHS, WAVES_ICON_PATH } from '@/constants/sport-icon-paths';
import type { ColorName } from '@/constants/theme';
import type { Sport } from '@/domain/activity';
import { useColors } from '@/hooks/use-colors';

interface PathIconProps {
  size?: number;
  color?: ColorName;
}

function PathIcon({ path, size = 16, color = 'brand' }: PathIconProps & { path: string }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={path} fill={colors[color]} fillRule="evenodd" />
    </Svg>
  );
}

export function SportIcon({ sport, ...iconProps }: PathIconProps & { sport: Sport }) {
  return <PathIcon path={SPORT_ICON_PATHS[sport]} {...iconProps} />;
}

export function WavesIcon(iconProps: PathIconProps) {
  return <PathIcon path={WAVES_ICON_PATH} {...iconProps} />;
}

import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The parent control has the accessibility label. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

import { Icon, type IconName } from '@/components/ui/icon';
import type { ColorName } from '@/constants/theme';
import type { BusinessCategory } from '@/domain/business';

const ICON_NAMES = {
  schools: 'school',
  rental: 'key',
  shops: 'bag-handle',
  repairs: 'construct',
  food: 'restaurant',
} as const satisfies Record<BusinessCategory, IconName>;

interface CategoryIconProps {
  category: BusinessCategory;
  color: ColorName;
  size?: number;
  isFilled?: boolean;
}

export function CategoryIcon({ category, isFilled, ...iconProps }: CategoryIconProps) {
  const name = ICON_NAMES[category];
  return <Icon name={isFilled ? name : `${name}-outline`} {...iconProps} />;
}

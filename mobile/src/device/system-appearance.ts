import { Appearance } from 'react-native';

import type { Settings } from '@/domain/settings';

export function setSystemAppearance(appearance: Settings['appearance']): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}

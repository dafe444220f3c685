import { createContext, use } from 'react';

import { COLOR_SCHEMES, type Colors } from '@/constants/theme';

export const ColorsContext = createContext<Colors>(COLOR_SCHEMES.light);

export function useColors(): Colors {
  return use(ColorsContext);
}

import { useTranslation } from 'react-i18next';

import type { SpotWindow } from '@/domain/planner/planner';
import { chooseWindowGear } from '@/domain/planner/window-gear';
import { useGear } from '@/stores/gear';

import { useFormatter } from './use-formatter';

export interface WindowGearTexts {
  /** "9 m² kite", or "12 m² kite and 9 m² kite". Undefined if no item covers the wind. */
  gearText: string | undefined;
  /** "4/3 wetsuit". Undefined on land and without a water temperature, as is `waterText`. */
  wetsuitText: string | undefined;
  /** "water 16°", or "cold water 12°". */
  waterText: string | undefined;
  isColdWater: boolean;
}

/** Returns what to take for a window, as short texts. */
export function useWindowGear({
  activity,
  window,
}: Pick<SpotWindow, 'activity' | 'window'>): WindowGearTexts {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatter();
  const { items, water } = chooseWindowGear(useGear(), activity, window.hours);
  const [first, second] = items.map(({ name }) => name);
  return {
    gearText: second ? t('gear.pair', { first, second }) : first,
    wetsuitText: water ? t(`gear.wetsuits.${water.wetsuit}`) : undefined,
    waterText: water
      ? t(water.isCold ? 'gear.coldWater' : 'gear.water', {
          temperature: formatDegrees(water.tempC),
        })
      : undefined,
    isColdWater: water?.isCold ?? false,
  };
}

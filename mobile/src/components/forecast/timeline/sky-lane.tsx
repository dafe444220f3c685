import { Path } from 'react-native-svg';

import { ChartLabel } from '@/components/charts/chart-canvas';
import type { ForecastHour } from '@/domain/forecast/forecast';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';
import { splitIntoChunks } from '@/lib/chunk';

import type { LaneProps } from './lane-parts';

const HOURS_PER_ITEM = 3;
const ITEM_COUNT = 8;
const MIN_RAIN_MM_H = 0.2;
const MAX_CLEAR_CLOUD_PCT = 30;
const MIN_OVERCAST_CLOUD_PCT = 75;
const ICON_HEIGHT = 15;
/** Includes the gap before the temperature. */
const ICON_WIDTH = 17;
/** The mean width of a temperature's character, for centring it together with its icon. */
const CHARACTER_WIDTH = 6;

const CLOUD = 'a2.75 2.75 0 0 0 .4 -5.47a4 4 0 0 0 -7.6 -.3a2.9 2.9 0 0 0 .2 5.77';
const SMALL_CLOUD =
  'm-4.2 5.2h5.6a2.2 2.2 0 0 0 .3 -4.38a3.2 3.2 0 0 0 -6.1 -.24a2.32 2.32 0 0 0 .2 4.62';
/** Each icon's subpaths, relative to its centre, so that one path draws the whole lane. */
const ICON_SUBPATHS = {
  sun: [
    'm-2.6 0a2.6 2.6 0 1 0 5.2 0a2.6 2.6 0 1 0 -5.2 0',
    'm0 -4.6v-1.5m0 10.7v1.5m-4.6 -6.1h-1.5m10.7 0h1.5',
    'm3.3 3.3l1 1m-7.6 -1l-1 1m1 -7.6l-1 -1m7.6 1l1 -1',
  ],
  moon: ['m-1.8 -5.5a5.8 5.8 0 1 0 7.3 7.3a5.6 5.6 0 0 1 -7.3 -7.3'],
  cloud: [`m3.5 4${CLOUD}z`],
  cloudAndSun: [
    SMALL_CLOUD,
    'm-.3 -1.6a2.5 2.5 0 1 1 3.2 2.4',
    'm2.2 -5.7v-1m2.9 2.2l.7 -.7m.5 3.6h.9m-7.9 -2.9l-.7 -.7',
  ],
  cloudAndMoon: [
    SMALL_CLOUD,
    'm-.6 -1.5a3.9 3.9 0 0 1 2.6 -4.1a3.2 3.2 0 0 0 4.2 4.2a3.9 3.9 0 0 1 -3 2.6',
  ],
  rain: [`m3.5 2${CLOUD}z`, 'm-2.5 4l-.8 2m3.8 -2l-.8 2m3.8 -2l-.8 2'],
  thunder: [`m3.5 2${CLOUD}`, 'm.8 -1l-2.4 4h3.2l-2.4 4'],
};

/** Thunder or rain in any of `hours` has precedence over the cloud of `middleHour`. */
function getIconSubpaths(hours: ForecastHour[], middleHour: ForecastHour): string[] {
  if (hours.some(({ isThunderNear }) => isThunderNear)) return ICON_SUBPATHS.thunder;
  if (hours.some(({ rainMmH }) => (rainMmH ?? 0) >= MIN_RAIN_MM_H)) return ICON_SUBPATHS.rain;
  const { cloudPct, isDay } = middleHour;
  if (cloudPct === null) return [];
  if (cloudPct >= MIN_OVERCAST_CLOUD_PCT) return ICON_SUBPATHS.cloud;
  const isClear = cloudPct <= MAX_CLEAR_CLOUD_PCT;
  if (isDay === false) return isClear ? ICON_SUBPATHS.moon : ICON_SUBPATHS.cloudAndMoon;
  return isClear ? ICON_SUBPATHS.sun : ICON_SUBPATHS.cloudAndSun;
}

/** The sky and the air of every three hours. Screen readers get them from the hour rows. */
export function SkyLane({ hours, bounds, isStacked }: LaneProps & { isStacked: boolean }) {
  const colors = useColors();
  const { formatDegrees } = useFormatter();
  const itemWidth = (bounds.right - bounds.left) / ITEM_COUNT;
  const items = splitIntoChunks(hours, HOURS_PER_ITEM)
    .slice(0, ITEM_COUNT)
    .map((group, index) => {
      const middleHour = group[1] ?? group[0]!;
      const text = formatDegrees(middleHour.tempC);
      const centerX = bounds.left + (index + 0.5) * itemWidth;
      const iconX = centerX - (isStacked ? 0 : (text.length * CHARACTER_WIDTH) / 2);
      const moveToIcon = `M${iconX} ${bounds.top + ICON_HEIGHT / 2}`;
      return {
        text,
        textX: centerX + (isStacked ? 0 : ICON_WIDTH / 2),
        path: getIconSubpaths(group, middleHour)
          .map((subpath) => moveToIcon + subpath)
          .join(''),
      };
    });

  return (
    <>
      <Path
        d={items.map(({ path }) => path).join('')}
        fill="none"
        stroke={colors.textSecondary}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {items.map(({ text, textX }, index) => (
        <ChartLabel key={index} x={textX} y={bounds.bottom - 3}>
          {text}
        </ChartLabel>
      ))}
    </>
  );
}

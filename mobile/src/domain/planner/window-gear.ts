import { isWaterSport, type Activity } from '../activity';
import { getExtent } from '../extent';
import type { ForecastHour } from '../forecast/forecast';
import { coversWind, listActivityGear, type GearItem } from '../gear';

const COLD_WATER_BELOW_C = 15;

/** Model-labelled guidance. The first entry whose `minTempC` the water reaches applies. */
const WETSUITS = [
  { minTempC: 24, name: 'rashVest' },
  { minTempC: 21, name: 'shorty' },
  { minTempC: 18, name: 'threeTwo' },
  { minTempC: 13, name: 'fourThree' },
  { minTempC: 10, name: 'fiveFour' },
  { minTempC: -Infinity, name: 'hooded' },
] as const;

export interface WindowGear {
  /** At most two, from the lightest wind to the strongest. */
  items: GearItem[];
  /** Null on land, and without a water temperature. `tempC` is the window's lowest. */
  water: { tempC: number; isCold: boolean; wetsuit: (typeof WETSUITS)[number]['name'] } | null;
}

/** `offsetKt` sums each covered speed's distance from the middle of the item that suits it best. */
function measureFit(items: GearItem[], speedsKt: number[]) {
  const offsetsKt = speedsKt.flatMap(
    (speedKt) =>
      getExtent(
        items
          .filter((item) => coversWind(item, speedKt))
          .map(({ windMinKt, windMaxKt }) => Math.abs(speedKt - (windMinKt + windMaxKt) / 2)),
      ).min ?? [],
  );
  const offsetKt = offsetsKt.reduce((sum, offset) => sum + offset, 0);
  return { items, coveredCount: offsetsKt.length, offsetKt };
}

/** Returns the item or pair that covers the most of `speedsKt`, if that is more than half. */
function chooseItems(items: GearItem[], speedsKt: number[]): GearItem[] {
  const [best] = items
    .flatMap((item, index) => [[item], ...items.slice(index + 1).map((other) => [item, other])])
    .map((choice) => measureFit(choice, speedsKt))
    .sort(
      (a, b) =>
        b.coveredCount - a.coveredCount ||
        a.items.length - b.items.length ||
        a.offsetKt - b.offsetKt,
    );
  return best && best.coveredCount > speedsKt.length / 2 ? best.items : [];
}

function describeWater(hours: ForecastHour[]): WindowGear['water'] {
  const tempC = getExtent(hours.map((hour) => hour.waterTempC)).min;
  if (tempC === null) return null;
  const wetsuit = WETSUITS.find(({ minTempC }) => tempC >= minTempC)!.name;
  return { tempC, isCold: tempC < COLD_WATER_BELOW_C, wetsuit };
}

/** Chooses, from all of the rider's `gear`, what to take for `activity` during `hours`. */
export function chooseWindowGear(
  gear: GearItem[],
  activity: Activity,
  hours: ForecastHour[],
): WindowGear {
  const speedsKt = hours.flatMap(({ windKt }) => windKt ?? []);
  return {
    items: chooseItems(listActivityGear(gear, activity.id), speedsKt),
    water: isWaterSport(activity) ? describeWater(hours) : null,
  };
}

import type { GearItem } from '@/domain/gear';

const SAMPLES: [activityId: string, name: string, windMinKt: number, windMaxKt: number][] = [
  ['kitesurf', '12 m² kite', 13, 19],
  ['kitesurf', '9 m² kite', 18, 25],
  ['kitesurf', '7 m² kite', 24, 32],
  ['wingfoil', '5 m² wing', 12, 18],
  ['wingfoil', '3.5 m² wing', 22, 30],
];

export const SAMPLE_GEAR: GearItem[] = SAMPLES.map(
  ([activityId, name, windMinKt, windMaxKt], index) => ({
    id: `sample-gear-${index}`,
    activityId,
    name,
    windMinKt,
    windMaxKt,
  }),
);

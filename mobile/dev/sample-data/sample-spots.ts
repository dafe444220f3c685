import type { Sport } from '@/domain/activity';
import type { SpotDetails } from '@/domain/spot';
import type { SpotRules } from '@/domain/spot-rules';

type SampleSpot = Omit<SpotDetails, keyof SpotRules> &
  Partial<SpotRules> & { activityIds: Sport[]; favourite: boolean };

export const SAMPLE_SPOTS: SampleSpot[] = [
  {
    name: 'Penthièvre',
    lat: 47.5561,
    lon: -3.1372,
    orientationDeg: 270,
    isFlatWater: false,
    activityIds: ['kitesurf', 'windsurf', 'wingfoil'],
    favourite: true,
  },
  {
    name: 'La Torche',
    lat: 47.8405,
    lon: -4.3508,
    orientationDeg: null,
    isFlatWater: false,
    activityIds: ['windsurf', 'surf'],
    favourite: true,
  },
  {
    name: 'Kerhillio',
    lat: 47.6087,
    lon: -3.1693,
    orientationDeg: null,
    isFlatWater: false,
    activityIds: ['kitesurf', 'wingfoil'],
    favourite: false,
  },
  {
    name: 'Le Dossen',
    lat: 48.7003,
    lon: -4.0636,
    orientationDeg: null,
    tideRule: { stage: 'high', minutesBefore: 180, minutesAfter: 180 },
    note: 'The causeway to the island dries at low water.',
    isFlatWater: false,
    activityIds: ['kitesurf', 'surf', 'hiking'],
    favourite: false,
  },
  {
    name: 'Le Sillon, Saint-Malo',
    lat: 48.6572,
    lon: -2.0058,
    orientationDeg: null,
    windSectors: [225, 270, 315, 0, 45],
    isFlatWater: false,
    activityIds: ['wingfoil', 'sailing'],
    favourite: false,
  },
  {
    name: 'Lac de Guerlédan',
    lat: 48.2047,
    lon: -3.0492,
    orientationDeg: null,
    isFlatWater: true,
    activityIds: ['sup', 'kayak', 'hiking'],
    favourite: false,
  },
];

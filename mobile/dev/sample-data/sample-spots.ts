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
    orientationDeg: 285,
    isFlatWater: false,
    activityIds: ['windsurf', 'surf'],
    favourite: true,
  },
  {
    name: 'Kerhillio',
    lat: 47.6087,
    lon: -3.1693,
    orientationDeg: 225,
    isFlatWater: false,
    activityIds: ['kitesurf', 'wingfoil'],
    favourite: false,
  },
  {
    name: 'Le Dossen',
    lat: 48.7003,
    lon: -4.0636,
    orientationDeg: 300,
    isFlatWater: false,
    activityIds: ['kitesurf', 'surf', 'hiking'],
    favourite: false,
  },
  {
    name: 'Le Sillon, Saint-Malo',
    lat: 48.6572,
    lon: -2.0058,
    orientationDeg: 330,
    isFlatWater: false,
    activityIds: ['wingfoil', 'sailing'],
    favourite: false,
  },
  {
    name: 'Lac de Guerlédan',
    lat: 48.2047,
    lon: -3.0492,
    orientationDeg: 180,
    isFlatWater: true,
    activityIds: ['sup', 'kayak', 'hiking'],
    favourite: false,
  },
];

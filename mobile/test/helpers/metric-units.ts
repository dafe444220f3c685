import type { Units } from '@/domain/units';

export const METRIC_UNITS: Units = {
  speed: 'kt',
  height: 'm',
  temperature: 'celsius',
  distance: 'km',
  rain: 'mm',
  clock: '24h',
};

import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { COLOR_SCHEMES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const LIGHT_PALETTE = {
  sea: '#A9D6F0',
  shallows: '#D3EEF8',
  sand: '#F8E9BE',
  land: '#F2EFE4',
  forest: '#CFE5C0',
  town: '#E2DDD0',
  road: '#FFFFFF',
  roadEdge: '#D8D1BF',
};
const DARK_PALETTE: typeof LIGHT_PALETTE = {
  sea: '#0F2F4A',
  shallows: '#1D5278',
  sand: '#655C40',
  land: '#2B3138',
  forest: '#26402F',
  town: '#3A424C',
  road: '#66727F',
  roadEdge: '#20262C',
};

const MAINLAND =
  'M-900-600V-210C-500-150-260-170-150-122C-128-112-122-96-104-94C-60-88-22-56-6-14' +
  'C4 14 2 40-12 60C-18 69-32 68-36 78C-40 88-28 92-34 102C-42 116-62 122-52 150' +
  'C-30 220 70 230 84 150C88 124 62 112 54 94C42 66 34 40 44 12C54-16 84-36 116-32' +
  'C128-30 130-42 136-52C140-58 146-56 144-46C142-34 146-24 160-18C180-10 186 8 206 6' +
  'C320 0 480 90 900 40V-600Z';
const ISLANDS =
  'M-132 22c6-9 20-11 27-5c5 4 13 3 13 10c0 8-11 7-17 11c-10 6-29-5-23-16Z' +
  'M-84 50c3-4 10-3 10 2c0 6-13 5-10-2ZM118 30c4-6 15-6 18-1c3 6-6 10-12 9c-5 0-8-4-6-8Z';
const FORESTS =
  'M-70-122C-44-128-12-112-8-88C-6-74 0-60-6-56C-20-70-40-88-66-98C-80-104-80-118-70-122Z' +
  'M62-120C84-132 124-124 122-104C120-88 98-92 86-86C66-78 46-108 62-120Z' +
  'M160-58C180-70 220-60 222-36C222-18 196-14 186-26C178-36 152-44 160-58Z' +
  'M-20 92C-10 78 6 78 8 94C10 114-4 134-22 134C-36 130-26 106-20 92Z';
const TOWNS = 'M26-58L72-70L84-50L56-34L40-16L28-18ZM24 74L38 72L46 100L58 118L28 124Z';
const MAIN_ROADS = 'M-30-300C-10-160 14-90 20-30S22 60 18 200M14-70C70-72 150-88 400-96';
const STREETS =
  'M18-46L74-58M20-30L52-38M42-72L46-30M60-74L64-44M21 84L40 82M20 104L46 102M33 70L36 124' +
  'M22 8L8 10M172-84C170-60 176-40 172-26M2-122C-40-140-90-120-150-150';

/** A fictional peninsula. The origin is on its west beach, and one unit is one point. */
export function CoastArtwork() {
  const palette = useColors() === COLOR_SCHEMES.dark ? DARK_PALETTE : LIGHT_PALETTE;
  const coast = MAINLAND + ISLANDS;
  return (
    <G strokeLinejoin="round" strokeLinecap="round" fill="none">
      <Rect x={-2000} y={-2000} width={4000} height={4000} fill={palette.sea} />
      {[30, 18, 9].map((margin) => (
        <G key={margin} opacity={0.3} fill={palette.shallows}>
          <Path d={MAINLAND} stroke={palette.shallows} strokeWidth={2 * margin} />
          <Ellipse cx={-110} cy={29} rx={24 + margin} ry={13 + margin} />
          <Ellipse cx={-79} cy={52} rx={4 + margin} ry={3 + margin} />
          <Ellipse cx={127} cy={32} rx={8 + margin} ry={5 + margin} />
        </G>
      ))}
      <Path d={coast} stroke={palette.sand} strokeWidth={6} />
      <Path d={coast} fill={palette.land} />
      <Path d={FORESTS} fill={palette.forest} />
      <Path d={TOWNS} fill={palette.town} stroke={palette.town} strokeWidth={3} />
      <Path d={STREETS} stroke={palette.road} strokeWidth={1.5} />
      <Path d={MAIN_ROADS} stroke={palette.roadEdge} strokeWidth={6} />
      <Path d={MAIN_ROADS} stroke={palette.road} strokeWidth={4} />
    </G>
  );
}

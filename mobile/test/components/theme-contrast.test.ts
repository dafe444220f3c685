import { processColor } from 'react-native';

import {
  COLOR_SCHEMES,
  HERO_GRADIENT,
  ON_HERO_COLOR,
  ON_WIND_COLOR,
  type ColorName,
} from '@/constants/theme';
import { getWindColor } from '@/lib/wind-color';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

type BackgroundsByColor = [foreground: ColorName, backgrounds: ColorName[]][];

const TEXT_BACKGROUNDS: BackgroundsByColor = [
  ['text', ['page', 'card', 'muted', 'track', 'thumb', 'brandTint']],
  ['textSecondary', ['page', 'card', 'muted', 'track', 'brandTint']],
  ['brand', ['page', 'card', 'track', 'brandTint']],
  ['go', ['page', 'card']],
  ['onSelected', ['selected']],
  ['onBrand', ['brand']],
  ['onGo', ['go']],
  ['onMarginal', ['marginal']],
  ['onNo', ['no', 'page', 'card']],
  ['onBanner', ['banner', 'card']],
];

const GRAPHIC_BACKGROUNDS: BackgroundsByColor = [
  ['fieldBorder', ['page', 'card']],
  ['seriesTeal', ['card', 'track']],
  ['seriesViolet', ['card', 'track']],
  ['seriesOrange', ['card', 'track']],
];

function listPairs(table: BackgroundsByColor): [ColorName, ColorName][] {
  return table.flatMap(([foreground, backgrounds]) =>
    backgrounds.map((background): [ColorName, ColorName] => [foreground, background]),
  );
}

/** WCAG 2 relative luminance of an opaque colour. */
function getLuminance(color: string): number {
  const argb = Number(processColor(color));
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = ((argb >> (16 - 8 * index)) & 0xff) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('getContrastRatio', () => {
  test('matches the WCAG ratio of #767676 on white', () => {
    expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
  });
});

describe.each(Object.entries(COLOR_SCHEMES))('the %s scheme', (_name, colors) => {
  test.each(listPairs(TEXT_BACKGROUNDS))('keeps %s text on %s at 4.5:1', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(listPairs(GRAPHIC_BACKGROUNDS))('keeps %s lines on %s at 3:1', (line, background) => {
    expect(getContrastRatio(colors[line], colors[background])).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });
});

describe('the colours of both schemes', () => {
  test.each(HERO_GRADIENT)('keep hero text on %s at 4.5:1', (background) => {
    expect(getContrastRatio(ON_HERO_COLOR, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('keep the number on a wind tile at 4.5:1 from 0 to 80 kt', () => {
    const ratios = Array.from({ length: 81 }, (_, windKt) =>
      getContrastRatio(ON_WIND_COLOR, getWindColor(windKt)),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

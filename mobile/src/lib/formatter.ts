import type { TFunction } from 'i18next';

import type { Activity } from '@/domain/activity';
import { getSector } from '@/domain/compass';
import type { Language } from '@/domain/settings';
import type { Exposure } from '@/domain/shore/shore';
import type { Units } from '@/domain/units';
import { getWindAngle } from '@/domain/verdict/wind-angle';

import { createNumberFormat, MISSING_VALUE } from './formatting/number-format';
import { createQuantityFormat } from './formatting/quantity-format';
import { createTimeFormat, type DateOrder } from './formatting/time-format';

export { MISSING_VALUE };

export type Formatter = ReturnType<typeof createFormatter>;

/**
 * Converts stored values to display text. A null value becomes a dash.
 * Quantities are documented in formatting/quantity-format.ts, and times in formatting/time-format.ts.
 */
export function createFormatter(
  t: TFunction,
  language: Language,
  units: Units,
  dateOrder: DateOrder = 'dayFirst',
) {
  const numberFormat = createNumberFormat(language);
  const quantityFormat = createQuantityFormat(t, units, numberFormat);
  const { formatSpeed } = quantityFormat;

  /** Returns the mean wind, followed by the gust if it is known. */
  function formatWindAndGust(windKt: number | null, gustKt: number | null): string {
    return t(gustKt === null ? 'wind.alone' : 'wind.pair', {
      wind: formatSpeed(windKt),
      gust: formatSpeed(gustKt),
    });
  }

  /** Returns the abbreviated compass point ("SW"). */
  function formatDirection(bearingDeg: number | null): string {
    return bearingDeg === null ? MISSING_VALUE : t(`compass.short.${getSector(bearingDeg)}`);
  }

  /** Returns the compass point in full, for speech and for sentences. */
  function formatDirectionName(bearingDeg: number): string {
    return t(`compass.long.${getSector(bearingDeg)}`);
  }

  /** Returns a label such as "cross-shore". Without an orientation, only "offshore" is known. */
  function formatShoreAngle(
    windFromDeg: number | null,
    exposure: Exposure | null,
  ): string | undefined {
    const angle = windFromDeg !== null && exposure && getWindAngle(windFromDeg, exposure);
    return angle ? t(`shoreAngles.${angle}`) : undefined;
  }

  function formatActivityName({ name, sport }: Pick<Activity, 'name' | 'sport'>): string {
    return name ?? t(`sports.${sport}`);
  }

  return {
    language,
    units,
    dateOrder,
    ...numberFormat,
    ...quantityFormat,
    ...createTimeFormat(t, language, units.clock, dateOrder),
    formatWindAndGust,
    formatDirection,
    formatDirectionName,
    formatShoreAngle,
    formatActivityName,
  };
}

export function getDateOrder(regionCode: string | null) {
  return regionCode === 'US' ? 'monthFirst' : 'dayFirst';
}

import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import type { TFunction } from 'i18next';

import type { Activity } from '@/domain/activity';
import { getSector } from '@/domain/compass';
import { roundDecimal } from '@/domain/decimal';
import type { Language } from '@/domain/settings';
import type { Exposure } from '@/domain/shore/shore';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { getUtcOffsetMs } from '@/domain/time-zone';
import { convertFromKnots, getMaxSpeed, SPEED_DECIMALS, type SpeedUnit } from '@/domain/units';
import { getWindAngle } from '@/domain/verdict/wind-angle';

export const MISSING_VALUE = '–';
const NO_BREAK_SPACE = '\u00A0';
const DATE_LOCALES = { en: enGB, fr };
const DECIMAL_SEPARATORS = { en: '.', fr: ',' };

export type Formatter = ReturnType<typeof createFormatter>;

/** Converts stored values to display text. A null value becomes a dash. */
export function createFormatter(t: TFunction, language: Language, unit: SpeedUnit) {
  const speedUnitLabel = t(`units.${unit}`);

  /** Rounds to at most `decimals` decimals, and never shows a negative zero. */
  function formatNumber(value: number | null, decimals = 0): string {
    if (value === null) return MISSING_VALUE;
    return String(roundDecimal(value, decimals))
      .replace('.', DECIMAL_SEPARATORS[language])
      .replace('-', '−');
  }

  function formatQuantity(value: number | null, unitLabel: string, decimals = 0): string {
    if (value === null) return MISSING_VALUE;
    return `${formatNumber(value, decimals)}${NO_BREAK_SPACE}${unitLabel}`;
  }

  /** Returns the number alone, in the rider's unit. */
  function formatSpeedValue(speedKt: number | null, decimals = SPEED_DECIMALS[unit]): string {
    return formatNumber(speedKt === null ? null : convertFromKnots(speedKt, unit), decimals);
  }

  function formatSpeed(speedKt: number | null, decimals = SPEED_DECIMALS[unit]): string {
    const speed = speedKt === null ? null : convertFromKnots(speedKt, unit);
    return formatQuantity(speed, speedUnitLabel, decimals);
  }

  /** Rounds down, so that the displayed limit is itself a valid value. */
  function formatMaxSpeed(maxKt: number): string {
    return formatQuantity(getMaxSpeed(maxKt, unit), speedUnitLabel);
  }

  function formatSpeedRange(minKt: number, maxKt: number): string {
    return `${formatSpeedValue(minKt)}–${formatSpeed(maxKt)}`;
  }

  /** Returns the mean wind, followed by the gust if it is known. */
  function formatWindAndGust(windKt: number | null, gustKt: number | null): string {
    return t(gustKt === null ? 'wind.alone' : 'wind.pair', {
      wind: formatSpeed(windKt),
      gust: formatSpeed(gustKt),
    });
  }

  function formatTemperature(tempC: number | null): string {
    return tempC === null ? MISSING_VALUE : `${formatNumber(tempC)}°`;
  }

  function formatDistance(distanceM: number): string {
    if (distanceM < 995) return formatQuantity(Math.round(distanceM / 10) * 10, 'm');
    return formatQuantity(distanceM / 1000, 'km', distanceM < 10_000 ? 1 : 0);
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

  /** `pattern` is a date-fns pattern. Without `timeZone`, the phone's zone applies. */
  function formatDate(time: number, pattern: string, timeZone?: string): string {
    const date = timeZone ? new TZDate(time, timeZone) : time;
    return format(date, pattern, { locale: DATE_LOCALES[language] });
  }

  /** Returns "14:05". Tables call this for each row, so it avoids building a TZDate. */
  function formatTime(time: number, timeZone?: string): string {
    return new Date(time + getUtcOffsetMs(time, timeZone)).toISOString().slice(11, 16);
  }

  /** Returns "14". */
  function formatHour(time: number, timeZone?: string): string {
    return formatTime(time, timeZone).slice(0, 2);
  }

  /** Returns "13–19h". */
  function formatHourSpan(
    { start, end }: { start: number; end: number },
    timeZone?: string,
  ): string {
    return `${Number(formatHour(start, timeZone))}–${Number(formatHour(end, timeZone)) || 24}h`;
  }

  function formatAge(time: number, now: number): string {
    const ageMs = now - time;
    if (ageMs < MINUTE_MS) return t('age.justNow');
    if (ageMs < HOUR_MS) return t('age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
    if (ageMs < DAY_MS) return t('age.hours', { count: Math.floor(ageMs / HOUR_MS) });
    return t('age.days', { count: Math.floor(ageMs / DAY_MS) });
  }

  function formatActivityName({ name, sport }: Pick<Activity, 'name' | 'sport'>): string {
    return name ?? t(`sports.${sport}`);
  }

  return {
    language,
    unit,
    speedUnitLabel,
    formatNumber,
    formatQuantity,
    formatSpeedValue,
    formatSpeed,
    formatMaxSpeed,
    formatSpeedRange,
    formatWindAndGust,
    formatTemperature,
    formatDistance,
    formatDirection,
    formatDirectionName,
    formatShoreAngle,
    formatDate,
    formatTime,
    formatHour,
    formatHourSpan,
    formatAge,
    formatActivityName,
  };
}

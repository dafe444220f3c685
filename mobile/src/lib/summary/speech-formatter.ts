import type { TFunction } from 'i18next';

import type { Activity } from '@/domain/activity';
import { getExtent } from '@/domain/extent';
import type { ForecastHour } from '@/domain/forecast/forecast';
import type { SummaryDay } from '@/domain/planner/day-facts';
import { summarizeWindow, type GoWindow } from '@/domain/planner/windows';

import type { Formatter } from '../formatter';
import { getClockTime } from '../formatting/time-format';

const EVENING_HOUR = 18;

export type SpeechFormatter = ReturnType<typeof createSpeechFormatter>;

/** Formats values for speech. */
export function createSpeechFormatter(t: TFunction, formatter: Formatter, now: number) {
  function formatList(items: string[]): string {
    if (items.length < 2) return items.join('');
    return t('summary.list', { head: items.slice(0, -1).join(', '), last: items.at(-1) });
  }

  /** Formats the `names` of spots as a list that says where. */
  function formatLocations(names: string[]): string {
    return formatList(names.map((spot) => t('summary.locationItem', { spot })));
  }

  function formatActivities(activities: Activity[]): string {
    return formatList(activities.map(formatter.formatActivityName));
  }

  /** Returns " tomorrow", or an empty string for today, which is implied. */
  function formatDaySuffix(day: SummaryDay): string {
    return day === 'today' ? '' : ` ${t('summary.days.tomorrow')}`;
  }

  function formatSpeed(maxKt: number, minKt = maxKt): string {
    const min = formatter.formatSpeedValue(minKt);
    const max = formatter.formatSpeedValue(maxKt);
    return t(`summary.speed.${formatter.units.speed}`, {
      count: Number(max.replace(',', '.')),
      value: min === max ? max : t('summary.range', { min, max }),
    });
  }

  /** Returns undefined when none of `hours` has a wind speed. */
  function formatWind(hours: ForecastHour[]): string | undefined {
    const { min, max } = getExtent(hours.map((hour) => hour.windKt));
    if (min === null || max === null) return undefined;
    const dirDeg = hours.find((hour) => hour.windKt === max)?.dirDeg ?? null;
    const gustKt = getExtent(hours.map((hour) => hour.gustKt)).max;
    let wind: string = t('summary.wind.speed', { speed: formatSpeed(max, min) });
    if (dirDeg !== null) {
      wind = t('summary.wind.direction', {
        wind,
        direction: formatter.formatDirectionName(dirDeg),
      });
    }
    return gustKt === null ? wind : t('summary.wind.gusts', { wind, gust: formatSpeed(gustKt) });
  }

  /** Formats the highest swell of `hours`. Returns undefined on flat water and without data. */
  function formatSwell(hours: ForecastHour[]): string | undefined {
    if (hours.length === 0) return undefined;
    const { surfHeightM, surfPeriodS } = summarizeWindow({ hours });
    if (!surfHeightM || !surfPeriodS) return undefined;
    const value = formatter.formatHeightValue(surfHeightM);
    return t(`summary.swell.${formatter.units.height}`, {
      count: Number(value.replace(',', '.')),
      value,
      period: formatter.formatPeriodValue(surfPeriodS),
    });
  }

  function formatTemperature(tempC: number): string {
    return t('summary.degrees', { count: Math.round(formatter.convertTemperature(tempC)) });
  }

  function formatTime(time: number, timeZone: string | undefined): string {
    if (time <= now) return t('summary.time.now');
    const { hour, hour12, minutes, meridiem } = getClockTime(time, timeZone);
    if (minutes === '00' && hour === 12) return t('summary.time.noon');
    if (minutes === '00' && hour === 0) return t('summary.time.midnight');
    const { clock } = formatter.units;
    return t(`summary.time.${clock}.${minutes === '00' ? 'hour' : 'minute'}`, {
      count: clock === '24h' ? hour : hour12,
      minutes,
      meridiem: t(`summary.time.${hour >= EVENING_HOUR ? 'evening' : meridiem}`),
    });
  }

  function formatSpan({ start, end }: GoWindow, timeZone: string | undefined): string {
    return t('summary.time.span', {
      start: formatTime(start, timeZone),
      end: formatTime(end, timeZone),
    });
  }

  return {
    t,
    now,
    formatDate: formatter.formatDate,
    formatList,
    formatLocations,
    formatDaySuffix,
    formatActivities,
    formatSpeed,
    formatWind,
    formatSwell,
    formatTemperature,
    formatTime,
    formatSpan,
  };
}

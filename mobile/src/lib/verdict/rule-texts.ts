import { SECTORS_DEG, type SectorDeg } from '@/domain/compass';
import { HOUR_MS } from '@/domain/time';
import type { RuleCheck } from '@/domain/verdict/check-names';

import { MISSING_VALUE, type Formatter } from '../formatter';
import { formatTideRule, formatTideState } from '../tide-text';
import type { DescribeCheck } from './check-texts';

function formatSectors(sectors: SectorDeg[], { formatDirection }: Formatter): string {
  return SECTORS_DEG.filter((sector) => sectors.includes(sector))
    .map(formatDirection)
    .join(', ');
}

export const RULE_TEXTS: Record<RuleCheck, DescribeCheck> = {
  daylight({ hour, sunTimes, timeZone, t, formatter }) {
    const event = sunTimes && hour.time < sunTimes.sunrise ? 'sunrise' : 'sunset';
    return {
      value: hour.isDay === null ? MISSING_VALUE : t(`verdict.values.${hour.isDay ? 'yes' : 'no'}`),
      note: sunTimes
        ? t(`forecast.sun.${event}`, { time: formatter.formatTime(sunTimes[event], timeZone) })
        : '',
      reason: t('verdict.reasons.daylight'),
      setting: { form: 'activity', section: 'daylight' },
    };
  },

  direction: ({ hour, activity, t, formatter }) => ({
    value: formatter.formatDirection(hour.dirDeg),
    isDirection: true,
    note: t('verdict.notes.directions', {
      directions: formatSectors(activity.dirsAllowed, formatter),
    }),
    reason: t('verdict.reasons.direction', {
      direction: formatter.formatDirectionName(hour.dirDeg ?? 0),
    }),
    setting: { form: 'activity', section: 'direction' },
  }),

  spotDirection: ({ hour, conditions, t, formatter }) => ({
    value: formatter.formatDirection(hour.dirDeg),
    isDirection: true,
    note: t('verdict.notes.spotSectors', {
      directions: formatSectors(conditions.windSectors ?? [], formatter),
    }),
    reason: t('verdict.reasons.spotDirection', {
      direction: formatter.formatDirectionName(hour.dirDeg ?? 0),
    }),
    setting: { form: 'spot', section: 'sectors' },
  }),

  swellDirection({ hour, conditions: { swellSectors, exposure }, t, formatter }) {
    const facings = exposure?.facingsDeg.map(formatter.formatDirection).join(', ');
    let note: string = t(`verdict.notes.${exposure ? 'noOpenSea' : 'shoreUnknown'}`);
    if (facings) note = t('verdict.notes.facing', { directions: facings });
    if (swellSectors) {
      note = t('verdict.notes.spotSectors', { directions: formatSectors(swellSectors, formatter) });
    }
    const direction = formatter.formatDirectionName(hour.surfDirDeg ?? 0);
    return {
      value: formatter.formatDirection(hour.surfDirDeg),
      isDirection: true,
      note,
      reason: t('verdict.reasons.swellDirection', { direction }),
      setting: { form: 'spot', section: 'sectors' },
    };
  },

  tide({ hour, conditions: { tide, tideRule }, t }) {
    const rule = formatTideRule(t, tideRule);
    const state = tide && formatTideState(t, tide, hour.time + HOUR_MS / 2);
    return {
      value: state ?? MISSING_VALUE,
      note: rule,
      reason: t('verdict.reasons.tide', { rule }),
      setting: { form: 'spot', section: 'tide' },
    };
  },
};

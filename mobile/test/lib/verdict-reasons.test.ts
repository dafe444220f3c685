import type { ForecastHour } from '@/domain/forecast/forecast';
import { computeVerdict } from '@/domain/verdict/verdict';
import { createFormatter } from '@/lib/formatter';
import { i18n } from '@/lib/i18n';
import { listVerdictReasons } from '@/lib/verdict/verdict-reasons';

import { buildActivity, buildConditions, buildHour } from '../helpers/builders';
import { METRIC_UNITS } from '../helpers/metric-units';

function formatReasons(overrides: Partial<ForecastHour>): string {
  const t = i18n.getFixedT('en');
  const hour = buildHour(overrides);
  const activity = buildActivity();
  const conditions = buildConditions();
  const verdict = computeVerdict(hour, activity, conditions);
  const formatter = createFormatter(t, 'en', METRIC_UNITS);
  const day = { sunTimes: null, timeZone: 'Europe/Paris' };
  return listVerdictReasons({ verdict, hour, activity, conditions, ...day, t, formatter })
    .join(' ')
    .replaceAll('\u00A0', ' ');
}

test.each([
  [{}, 'Everything suits.'],
  [{ windKt: 13 }, 'Wind is 2 kt under your minimum. Everything else suits.'],
  [{ windKt: 25.2 }, 'Wind is 0.2 kt over your maximum. Everything else suits.'],
  [{ gustKt: 38 }, 'Safety stop: gusts of 38 kt exceed your limit of 35 kt.'],
  [{ dirDeg: 90 }, 'Safety stop: the wind blows away from the shore.'],
  [{ swellM: null }, 'There is no verdict, because data is missing for: swell.'],
  [{ gustKt: null }, 'There is no verdict, because data is missing for: gusts, very gusty.'],
  [{ windKt: 15, gustKt: 35 }, 'Safety stop: the wind jumps from 15 kt to 35 kt.'],
  [
    { dirDeg: 90, hasFog: true },
    'Safety stops: the wind blows away from the shore; fog is forecast.',
  ],
  [{ hasFog: true }, 'Safety stop: fog is forecast.'],
  [
    { windKt: 27, swellM: 2.1 },
    'Wind is 2 kt over your maximum. Swell is 0.1 m over your maximum. More than one measure is out of range, so it is a No.',
  ],
])('%j is explained as "%s"', (hour, expected) => {
  expect(formatReasons(hour)).toBe(expected);
});

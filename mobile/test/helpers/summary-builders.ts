import type { Activity } from '@/domain/activity';
import type { ForecastHour } from '@/domain/forecast/forecast';
import type { GearItem } from '@/domain/gear';
import { buildDayFacts } from '@/domain/planner/day-facts';
import type { PlanOptions } from '@/domain/planner/planner';
import { buildSpotPlan } from '@/domain/planner/spot-plan';
import type { Language } from '@/domain/settings';
import type { Spot } from '@/domain/spot';
import type { SpeedUnit, Units } from '@/domain/units';
import type { SpotConditions } from '@/domain/verdict/spot-conditions';
import { createFormatter } from '@/lib/formatter';
import { i18n } from '@/lib/i18n';
import { createSummaryDraft, type SummaryDraft } from '@/lib/summary/draft';
import { createSpeechFormatter } from '@/lib/summary/speech-formatter';

import { buildHourlyForecast } from '../domain/planner-fixtures';
import { buildActivity, buildConditions, buildSpot, TEST_NOW } from './builders';
import { METRIC_UNITS } from './metric-units';

export interface SpotScenario extends Partial<Spot> {
  conditions?: Partial<SpotConditions>;
  /** Daylight hours by hour of the day, today and tomorrow. Null is a spot without a forecast. */
  getHour?: ((hourOfDay: number) => Partial<ForecastHour>) | null;
}

interface DraftOptions extends Omit<PlanOptions, 'now'> {
  gear?: GearItem[];
  units?: Partial<Units>;
  activities?: Activity[];
  language?: Language;
  unit?: SpeedUnit;
  /** Defaults to 12 hours in English and 24 in French. */
  clock?: Units['clock'];
  now?: number;
}

/** Summarises forecasts fetched at TEST_NOW, with daylight from 07:00 to 21:00. */
export function buildDraft(scenarios: SpotScenario[], options: DraftOptions = {}): SummaryDraft {
  const { activities = [buildActivity()], language = 'en', unit = 'kt', now = TEST_NOW } = options;
  const { clock = language === 'en' ? '12h' : '24h' } = options;
  const entries = scenarios.map(({ getHour, conditions, ...overrides }, order) => {
    const spot = buildSpot({ id: `spot-${order}`, order, ...overrides });
    const hours = Array.from({ length: 36 }, (_, index) => {
      const hourOfDay = (12 + index) % 24;
      return { isDay: hourOfDay >= 7 && hourOfDay < 21, ...getHour?.(hourOfDay) };
    });
    const forecast = getHour === null ? undefined : buildHourlyForecast(hours);
    const rows = activities.map((activity) => ({
      spot,
      activity,
      plan: forecast && buildSpotPlan(forecast, activity, buildConditions(conditions), now),
    }));
    return { spot, rows };
  });
  const facts = buildDayFacts(
    entries.map(({ spot }) => spot),
    entries.flatMap(({ rows }) => rows),
    options.gear ?? [],
    { ...options, now },
  );
  const t = i18n.getFixedT(language);
  return createSummaryDraft(
    facts,
    TEST_NOW,
    createSpeechFormatter(
      t,
      createFormatter(t, language, { ...METRIC_UNITS, speed: unit, clock, ...options.units }),
      now,
    ),
  );
}

export function buildLocalText(scenarios: SpotScenario[], options?: DraftOptions): string {
  return buildDraft(scenarios, options).localSummary.spokenText;
}

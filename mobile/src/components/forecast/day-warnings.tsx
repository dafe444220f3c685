import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { SafetyStopLine } from '@/components/verdict/safety-stop-line';
import { CHECKS } from '@/domain/verdict/checks';
import { getRemainingHours, listStopSpells, type StopSpell } from '@/domain/verdict/outlook';
import { useFormatter } from '@/hooks/use-formatter';
import { useQuarterHour } from '@/hooks/use-now';
import { describeSpell } from '@/lib/verdict/stop-texts';

import type { ForecastView } from './forecast-view';

/** Qualifies the selected day's verdict: its safety stops and missing swell. */
export function DayWarnings({ view }: { view: ForecastView }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useQuarterHour();
  const { conditions, forecast, activity, day } = view;
  if (!activity) return null;

  const hours = getRemainingHours(day.hours, now).filter(
    (hour) => !activity.daylightOnly || hour.isDay !== false,
  );
  const isPastSeaData =
    forecast.seaStatus === 'available' &&
    hours.some((hour) => CHECKS.swell(hour, activity, conditions) === 'missing');

  function formatSpell(spell: StopSpell): string {
    const when = t('spots.stops.between', {
      start: formatter.formatTime(spell.start, forecast.timeZone),
      end: formatter.formatTime(spell.end, forecast.timeZone),
    });
    return describeSpell(spell, conditions, when, t, formatter);
  }

  return (
    <>
      {isPastSeaData && (
        <Banner tone="info" icon="water-outline" message={t('forecast.sea.pastData')} />
      )}
      {listStopSpells(hours, [activity], conditions).map((spell) => (
        <SafetyStopLine key={`${spell.stop}:${spell.start}`} text={formatSpell(spell)} />
      ))}
    </>
  );
}

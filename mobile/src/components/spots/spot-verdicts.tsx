import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { VerdictChip } from '@/components/ui/verdict';
import { SafetyStopLine } from '@/components/verdict/safety-stop-line';
import { VerdictSheet } from '@/components/verdict/verdict-sheet';
import { SPACING } from '@/constants/theme';
import type { ForecastHour, SpotForecast } from '@/domain/forecast/forecast';
import type { Spot } from '@/domain/spot';
import { findBestHour, listStopSpells, type StopSpell } from '@/domain/verdict/outlook';
import type { SpotConditions } from '@/domain/verdict/spot-conditions';
import { useFormatter } from '@/hooks/use-formatter';
import { describeSpell } from '@/lib/verdict/stop-texts';
import { useSpotActivities } from '@/stores/activities';

interface SpotVerdictsProps {
  spot: Spot;
  conditions: SpotConditions;
  forecast: SpotForecast;
  /** The hours that the card judges, starting with the current one. */
  hours: ForecastHour[];
}

/** A chip with each activity's best verdict, then the safety stops in those hours. */
export function SpotVerdicts({ spot, conditions, forecast, hours }: SpotVerdictsProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatActivityName, formatTime } = formatter;
  const activities = useSpotActivities(spot);
  const [explainedActivityId, setExplainedActivityId] = useState<string | null>(null);
  if (activities.length === 0) return null;

  const outlooks = activities.flatMap((activity) => {
    const best = findBestHour(hours, activity, conditions);
    return best ? { activity, ...best } : [];
  });
  const explainedOutlook = outlooks.find(({ activity }) => activity.id === explainedActivityId);

  function formatSpell(spell: StopSpell): string {
    const when =
      spell.start === hours[0]?.time
        ? t('spots.stops.now')
        : t('spots.stops.from', { time: formatTime(spell.start, forecast.timeZone) });
    const text = describeSpell(spell, conditions, when, t, formatter);
    if (spell.activities.length === activities.length) return text;
    return `${text} (${spell.activities.map(formatActivityName).join(', ')})`;
  }

  return (
    <>
      <View style={styles.chips}>
        {outlooks.map(({ activity, hour, level }) => {
          const text = t(hour === hours[0] ? 'verdict.chip' : 'verdict.chipAt', {
            activity: formatActivityName(activity),
            level: t(`levels.${level}`),
            time: formatTime(hour.time, forecast.timeZone),
          });
          return (
            <Touchable
              key={activity.id}
              label={text}
              accessibilityHint={t('verdict.explainHint')}
              onPress={() => setExplainedActivityId(activity.id)}
              style={styles.chip}
            >
              <VerdictChip level={level} sport={activity.sport} text={text} />
            </Touchable>
          );
        })}
      </View>
      {listStopSpells(hours, activities, conditions).map((spell) => (
        <SafetyStopLine key={`${spell.stop}:${spell.start}`} text={formatSpell(spell)} />
      ))}
      {explainedOutlook && (
        <VerdictSheet
          spot={spot}
          conditions={conditions}
          forecast={forecast}
          hour={explainedOutlook.hour}
          activity={explainedOutlook.activity}
          onClose={() => setExplainedActivityId(null)}
        />
      )}
    </>
  );
}

// Negative margins cancel the empty part of each 44-point target.
const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -SPACING.xs },
  chip: { maxWidth: '100%', marginVertical: -SPACING.xs },
});

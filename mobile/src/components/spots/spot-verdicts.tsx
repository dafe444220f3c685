import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { VerdictChip } from '@/components/ui/verdict';
import { SafetyStopLine } from '@/components/verdict/safety-stop-line';
import { VerdictSheet } from '@/components/verdict/verdict-sheet';
import { SPACING } from '@/constants/theme';
import { listStopSpells, type StopSpell } from '@/domain/verdict/outlook';
import { useFormatter } from '@/hooks/use-formatter';
import { describeSpell } from '@/lib/verdict/stop-texts';
import type { SpotState } from '@/queries/spot-state';

import { useCardVerdicts } from './use-card-verdicts';

interface SpotVerdictsProps {
  state: SpotState;
  /** Follows the chips, on their line if it fits. */
  accessory: ReactNode;
  onLongPress: () => void;
}

/** A chip with each activity's best verdict, then the safety stops in those hours. */
export function SpotVerdicts({ state, accessory, onLongPress }: SpotVerdictsProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatActivityName, formatTime } = formatter;
  const { spot, conditions, forecast } = state;
  const { hours, verdicts } = useCardVerdicts(state);
  const [explainedActivityId, setExplainedActivityId] = useState<string | null>(null);
  const explainedVerdict = verdicts.find(({ activity }) => activity.id === explainedActivityId);
  const activities = verdicts.map(({ activity }) => activity);
  const spells = listStopSpells(hours, activities, conditions);

  function formatSpell(spell: StopSpell): string {
    const when =
      spell.start === hours[0]?.time
        ? t('spots.stops.now')
        : t('spots.stops.from', { time: formatTime(spell.start, forecast?.timeZone) });
    const text = describeSpell(spell, conditions, when, t, formatter);
    if (spell.activities.length === activities.length) return text;
    return `${text} (${spell.activities.map(formatActivityName).join(', ')})`;
  }

  return (
    <>
      <View style={styles.row}>
        {verdicts.map(({ activity, level, isPending, text }, index) => (
          <Touchable
            key={activity.id}
            label={text}
            aria-busy={isPending}
            accessibilityHint={t('verdict.explainHint')}
            onPress={() => setExplainedActivityId(activity.id)}
            onLongPress={onLongPress}
            style={[styles.chip, index === verdicts.length - 1 && styles.lastChip]}
          >
            <VerdictChip level={level} sport={activity.sport} text={text} />
          </Touchable>
        ))}
        {accessory}
      </View>
      {spells.length > 0 && (
        <View style={styles.stops}>
          {spells.map((spell) => (
            <SafetyStopLine key={`${spell.stop}:${spell.start}`} text={formatSpell(spell)} />
          ))}
        </View>
      )}
      {forecast && explainedVerdict && (
        <VerdictSheet
          spot={spot}
          conditions={conditions}
          forecast={forecast}
          hour={explainedVerdict.hour}
          activity={explainedVerdict.activity}
          onClose={() => setExplainedActivityId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: SPACING.sm,
  },
  // Negative margins cancel the empty part of each 44-point target.
  chip: { maxWidth: '100%', marginVertical: -SPACING.sm },
  lastChip: { marginRight: 'auto' },
  stops: { gap: SPACING.xxs },
});

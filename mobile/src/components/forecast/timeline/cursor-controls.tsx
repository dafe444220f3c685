import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ForecastView } from '@/components/forecast/forecast-view';
import { useCursorHour } from '@/components/forecast/use-cursor-hour';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/button';
import { LeadingPair } from '@/components/ui/leading-pair';
import { Touchable } from '@/components/ui/touchable';
import { VerdictBadge } from '@/components/ui/verdict';
import { SPACING } from '@/constants/theme';
import { computeLevel } from '@/domain/verdict/verdict';
import { useFormatter } from '@/hooks/use-formatter';

import { createCursorStep } from './cursor-actions';

/** Reads out the cursor's hour, explains its verdict, and moves the cursor without a drag. */
export function CursorControls({ view }: { view: ForecastView }) {
  const { t } = useTranslation();
  const { formatShortTime, formatWindAndGust } = useFormatter();
  const { activity, conditions, forecast } = view;
  const { hour } = useCursorHour(view);
  const time = formatShortTime(hour.time, forecast.timeZone);
  const level = activity && computeLevel(hour, activity, conditions);
  const stepBack = createCursorStep(view, hour, -1);
  const stepForward = createCursorStep(view, hour, 1);
  const label = `${t('forecast.timeline.cursor', { time })}, ${formatWindAndGust(hour.windKt, hour.gustKt)}`;
  const values = (
    <>
      <AppText variant="value" isDense>
        {time}
      </AppText>
      <LeadingPair size="small" activity={activity} values={hour} />
    </>
  );

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        size={20}
        label={t('forecast.timeline.previousHour')}
        disabled={!stepBack}
        onPress={stepBack}
      />
      {level ? (
        <Touchable
          label={`${label}, ${t(`levels.${level}`)}`}
          accessibilityHint={t('verdict.explainHint')}
          onPress={() => view.explainHour(hour)}
          style={styles.readout}
        >
          {values}
          <VerdictBadge level={level} />
        </Touchable>
      ) : (
        <View accessible aria-label={label} role="group" style={styles.readout}>
          {values}
        </View>
      )}
      <IconButton
        icon="chevron-forward"
        size={20}
        label={t('forecast.timeline.nextHour')}
        disabled={!stepForward}
        onPress={stepForward}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  readout: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
});

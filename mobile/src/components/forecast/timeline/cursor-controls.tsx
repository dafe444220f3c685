import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ForecastView } from '@/components/forecast/forecast-view';
import { useCursorHour } from '@/components/forecast/use-cursor-hour';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { LeadingPair } from '@/components/ui/leading-pair';
import { Touchable } from '@/components/ui/touchable';
import { VerdictBadge } from '@/components/ui/verdict';
import { SPACING } from '@/constants/theme';
import { computeLevel } from '@/domain/verdict/verdict';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';

import { createCursorStep } from './cursor-actions';

/** Reads out the cursor's hour, explains its verdict, and moves the cursor without a drag. */
export function CursorControls({ view }: { view: ForecastView }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatShortTime, formatWindAndGust } = useFormatter();
  const { activity, conditions, forecast } = view;
  const { hour } = useCursorHour(view);
  const time = formatShortTime(hour.time, forecast.timeZone);
  const level = activity && computeLevel(hour, activity, conditions);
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
    <View style={[styles.row, { borderColor: colors.border }]}>
      <StepButton
        icon="chevron-back"
        label={t('forecast.timeline.previousHour')}
        onStep={createCursorStep(view, hour, -1)}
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
      <StepButton
        icon="chevron-forward"
        label={t('forecast.timeline.nextHour')}
        onStep={createCursorStep(view, hour, 1)}
      />
    </View>
  );
}

interface StepButtonProps {
  icon: IconName;
  label: string;
  /** Undefined disables the button. */
  onStep: (() => void) | undefined;
}

/** `onStep` changes with every hour. It is read from a ref, so that the button does not render. */
function StepButton({ icon, label, onStep }: StepButtonProps) {
  const onStepRef = useRef(onStep);
  useEffect(() => {
    onStepRef.current = onStep;
  });
  return (
    <IconButton
      icon={icon}
      size={20}
      label={label}
      disabled={!onStep}
      onPress={() => onStepRef.current?.()}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderTopWidth: 1, borderBottomWidth: 1 },
  readout: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
});

import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { getTideState, type SpotTide } from '@/domain/tides/tide';
import { HOUR_MS } from '@/domain/time';

type TidePhase = 'high' | 'low' | 'rising' | 'falling';

/** Returns the turn of the tide within the hour that starts at `time`, or else its trend. */
export function getTidePhase(tide: SpotTide, time: number): TidePhase | undefined {
  const state = getTideState(tide, time + HOUR_MS / 2);
  if (!state) return undefined;
  const { kind, time: turnTime } = state.nearestExtremum;
  return time <= turnTime && turnTime < time + HOUR_MS ? kind : state.trend;
}

/** Decorative: the row's label names the phase. */
export function TideMark({ phase }: { phase: TidePhase }) {
  const { t } = useTranslation();
  if (phase === 'rising' || phase === 'falling') {
    return <Icon name={phase === 'rising' ? 'caret-up' : 'caret-down'} size={12} color="brand" />;
  }
  return (
    <AppText variant="micro" color="brand" maxFontSizeMultiplier={1}>
      {t(`forecast.hours.tideMarks.${phase}`)}
    </AppText>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardFailure } from '@/components/forecast/card-notices';
import type { ForecastView } from '@/components/forecast/forecast-view';
import { useDayDescription } from '@/components/forecast/use-day-description';
import { useTideSourceText } from '@/components/tides/use-tide-source-text';
import { AppText } from '@/components/ui/app-text';
import { getTideState, type SpotTide, type TideResult } from '@/domain/tides/tide';
import { useNow } from '@/hooks/use-now';
import { formatTideRule, formatTideState } from '@/lib/tide-text';

interface TideNotesProps {
  view: ForecastView;
  tideResult: TideResult;
  onRetry: () => unknown;
}

/** What the tide lane cannot draw: its state in words, its rule, its source or its failure. */
export function TideNotes({ view, tideResult, onRetry }: TideNotesProps) {
  const { t } = useTranslation();
  if (view.tide) return <KnownTideNotes view={view} tide={view.tide} />;
  if (tideResult === 'failed') {
    return <CardFailure message={t('tides.card.failed')} onRetry={onRetry} />;
  }
  if (tideResult === 'loading' || !view.spot.tideRule) return null;
  return <AppText variant="caption">{t('tides.card.absent')}</AppText>;
}

function KnownTideNotes({ view, tide }: { view: ForecastView; tide: SpotTide }) {
  const { t } = useTranslation();
  const now = useNow();
  const dayTide = useDayDescription(view).tide;
  const sourceText = useTideSourceText(tide.gauge, tide.shiftMinutes);
  const state = view.dayIndex === 0 ? getTideState(tide, now) : null;
  const { tideRule } = view.spot;
  return (
    <View>
      {!dayTide && (
        <AppText variant="caption">
          {t(tide.gauge ? 'tides.card.negligible' : 'tides.card.pastData')}
        </AppText>
      )}
      {state && (
        <AppText variant="captionStrong">
          {t(`tides.card.${state.trend}`, { state: formatTideState(t, tide, now) })}
        </AppText>
      )}
      {tideRule && (
        <AppText variant="captionStrong" color="go">
          {t('tides.card.rule', { rule: formatTideRule(t, tideRule) })}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary">
        {`${sourceText} · ${t('tides.card.warning')}`}
      </AppText>
    </View>
  );
}

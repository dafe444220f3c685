import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnswerLine } from '@/components/forecast/answer-line';
import { DayWarnings } from '@/components/forecast/day-warnings';
import type { ForecastView } from '@/components/forecast/forecast-view';
import {
  useDayDescription,
  usePrefetchAdjacentDays,
} from '@/components/forecast/use-day-description';
import { AppText } from '@/components/ui/app-text';
import { Card, InfoButton } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import { MAX_GAUGE_DISTANCE_M } from '@/domain/tides/gauge';
import type { TideResult } from '@/domain/tides/tide';
import { hasDifferentUtcOffset } from '@/domain/time-zone';
import { isForecastOutdated } from '@/domain/verdict/outlook';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';

import { CursorControls } from './cursor-controls';
import { TideNotes } from './tide-notes';
import { Timeline } from './timeline';

interface TimelineCardProps {
  view: ForecastView;
  tideResult: TideResult;
  hasRefreshFailed: boolean;
  /** Loads the tide again, and the forecast, which holds the model's sea level. */
  onRetry: () => unknown;
}

/** The selected day: its answer, its safety stops, and all its measures on one time axis. */
export function TimelineCard({ view, tideResult, hasRefreshFailed, onRetry }: TimelineCardProps) {
  const { answer, tide, timelineLabel } = useDayDescription(view);
  // The notes hold no verdict, so the timeline does not wait for them.
  const notesView = useDeferredValue(view);
  return (
    <Card testID="timeline-card" style={styles.card}>
      <AnswerLine view={view} answer={answer} />
      <DayWarnings view={view} />
      <Timeline
        view={view}
        tide={tide}
        label={timelineLabel}
        isTideLoading={tideResult === 'loading'}
      />
      <CursorControls view={view} />
      <CardNotes view={notesView} {...{ tideResult, hasRefreshFailed, onRetry }} />
    </Card>
  );
}

function CardNotes({ view, tideResult, hasRefreshFailed, onRetry }: TimelineCardProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  // `view` is deferred here, so this runs after the timeline has been painted.
  usePrefetchAdjacentDays(view);
  const { tide } = view;
  const info = [
    t('forecast.timeline.info'),
    tide && t('tides.card.info', { distance: formatDistance(MAX_GAUGE_DISTANCE_M) }),
  ];
  return (
    <>
      <TideNotes view={view} tideResult={tideResult} onRetry={onRetry} />
      <View style={styles.footer}>
        <TimeNotes view={view} hasRefreshFailed={hasRefreshFailed} />
        <InfoButton
          title={t('forecast.timeline.title')}
          info={info.filter(Boolean).join('\n\n')}
          credit={tide?.gauge?.attribution}
        />
      </View>
    </>
  );
}

/** The sun, the update time and the time zone. */
function TimeNotes(props: Pick<TimelineCardProps, 'view' | 'hasRefreshFailed'>) {
  const { t } = useTranslation();
  const { formatUtcOffset, formatTime } = useFormatter();
  const isOnline = useIsOnline();
  const now = useNow();
  const { sunTimes, hours } = props.view.day;
  const { fetchedAt, timeZone } = props.view.forecast;
  // Otherwise the stale data banner gives the update time.
  const isFresh = isOnline && !props.hasRefreshFailed && !isForecastOutdated(fetchedAt, now);

  function describeSun(): string | undefined {
    if (sunTimes) {
      return (['sunrise', 'sunset'] as const)
        .map((event) => t(`forecast.sun.${event}`, { time: formatTime(sunTimes[event], timeZone) }))
        .join(' · ');
    }
    if (hours.every(({ isDay }) => isDay === true)) return t('forecast.sun.polarDay');
    return hours.every(({ isDay }) => isDay === false) ? t('forecast.sun.polarNight') : undefined;
  }

  const notes = [
    describeSun(),
    isFresh && t('forecast.freshness.updated', { time: formatTime(fetchedAt, timeZone) }),
    hasDifferentUtcOffset(timeZone, now) &&
      t('forecast.timeZone', {
        zone: formatUtcOffset(now, timeZone),
        time: formatTime(now, timeZone),
      }),
  ];
  return (
    <View style={styles.notes}>
      {notes.filter(Boolean).map((note, index) => (
        <AppText key={index} variant="caption" color="textSecondary">
          {note}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 6,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  notes: { flex: 1 },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfidenceLabel } from '@/components/planner/confidence-label';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Skeleton } from '@/components/ui/skeleton';
import { Touchable } from '@/components/ui/touchable';
import { VerdictBadge } from '@/components/ui/verdict';
import { WindowSheet } from '@/components/window/window-sheet';
import { SPACING, TEXT_VARIANTS } from '@/constants/theme';
import type { Activity } from '@/domain/activity';
import type { ForecastHour } from '@/domain/forecast/forecast';
import type { DayOutlook } from '@/domain/planner/day-outlook';
import { findLimitingFactor } from '@/domain/planner/limiting-factors';
import type { SpotWindow } from '@/domain/planner/planner';
import { findClosestHour } from '@/domain/verdict/outlook';
import type { VerdictLevel } from '@/domain/verdict/verdict';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useWindowSharing } from '@/hooks/use-window-sharing';
import { formatWindowText, type WindowTextContext } from '@/lib/window-text';
import { useGear } from '@/stores/gear';

import type { ForecastView } from './forecast-view';

const SKELETON_BLOCKS = [
  { height: 20, width: 160 },
  { height: 16, width: 220 },
];
/** Fits two lines of detail, so that the timeline keeps its position from one day to the next. */
const MIN_ROW_HEIGHT = TEXT_VARIANTS.title.lineHeight + 2 * TEXT_VARIANTS.caption.lineHeight;
/** Further ahead than this, a weekday alone would be ambiguous. */
const MAX_WEEKDAY_INDEX = 6;

interface Answer {
  level: VerdictLevel;
  title: string;
  /** The second line in words. */
  detail: string;
  /** What follows the confidence of a window. */
  windowDetails?: string[];
  /** Without a window, the hour whose verdict a tap explains. */
  closestHour?: ForecastHour;
}

/** The selected day in one line: its best window, or the reason why it has none. */
export function AnswerLine({ view }: { view: ForecastView }) {
  const { activity } = view;
  const outlook = view.outlooks[view.dayIndex];
  if (!activity) return null;
  if (!outlook) return <Skeleton blocks={SKELETON_BLOCKS} />;
  return <AnswerRow view={view} activity={activity} outlook={outlook} />;
}

interface AnswerRowProps {
  view: ForecastView;
  activity: Activity;
  outlook: DayOutlook;
}

/** One row serves both kinds of answer, so that a change of day updates it without a remount. */
function AnswerRow(props: AnswerRowProps) {
  const { view, outlook } = props;
  const { bestWindow } = outlook;
  const { t } = useTranslation();
  const context = { t, formatter: useFormatter(), gear: useGear(), now: useNow() };
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen && !bestWindow) setIsOpen(false);
  const { level, title, detail, windowDetails, closestHour } = bestWindow
    ? describeWindow(bestWindow, context)
    : describeMissingWindow(props, context);

  return (
    <View style={styles.line}>
      <Touchable
        testID="answer-line"
        label={`${title}. ${detail}`}
        onPress={() =>
          bestWindow ? setIsOpen(true) : closestHour && view.explainHour(closestHour)
        }
        style={styles.row}
      >
        <VerdictBadge level={level} size={24} />
        <View style={styles.text}>
          <AppText variant="title">{title}</AppText>
          {bestWindow ? (
            <ConfidenceLabel confidence={bestWindow.confidence} details={windowDetails} />
          ) : (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
        {!bestWindow && <Icon name="chevron-forward" size={18} color="fieldBorder" />}
      </Touchable>
      {bestWindow && <ShareButton spotWindow={bestWindow} fetchedAt={view.forecast.fetchedAt} />}
      {bestWindow && isOpen && (
        <WindowSheet spotWindow={bestWindow} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
}

function ShareButton({ spotWindow, fetchedAt }: { spotWindow: SpotWindow; fetchedAt: number }) {
  const { t } = useTranslation();
  const { shareWindow, errorMessage } = useWindowSharing(spotWindow, fetchedAt);
  return (
    <>
      <IconButton
        icon="share-outline"
        color="brand"
        label={t('share.window')}
        onPress={() => shareWindow('text')}
      />
      {errorMessage && (
        <View style={styles.error}>
          <Banner tone="error" message={errorMessage} />
        </View>
      )}
    </>
  );
}

function describeWindow(spotWindow: SpotWindow, context: WindowTextContext): Answer {
  const { t } = context;
  const { hoursText, measureText, gearText, wetsuitText } = formatWindowText(spotWindow, context);
  const windowDetails = [measureText, [gearText, wetsuitText].filter(Boolean).join(', ')];
  const confidenceText = t(`windows.confidences.${spotWindow.confidence}`);
  return {
    level: 'go',
    title: `${t('levels.go')} ${hoursText}`,
    detail: [confidenceText, ...windowDetails].filter(Boolean).join(', '),
    windowDetails,
  };
}

function describeMissingWindow(
  { view, activity, outlook: { hours, level } }: AnswerRowProps,
  { t, formatter: { formatDate, formatShortTime } }: WindowTextContext,
): Answer {
  const { conditions, outlooks, dayIndex } = view;
  const { timeZone } = view.forecast;
  const closestHour = findClosestHour(hours, activity, conditions);
  const laterOutlooks = outlooks.slice(dayIndex + 1);
  const next = laterOutlooks.find(({ bestWindow }) => bestWindow)?.bestWindow;
  const isNextUnknown = laterOutlooks.some((outlook) => outlook.level === 'noData');

  function formatTitle(): string {
    if (level === 'noData' || !closestHour) return t('forecast.answer.noData');
    const time = formatShortTime(closestHour.time, timeZone);
    if (level === 'go') return t('forecast.answer.brief', { time });
    const judgedHours = level === 'no' ? hours : [closestHour];
    const factor = findLimitingFactor(judgedHours, activity, conditions) ?? 'daylight';
    const reason = t(`planner.limitingFactors.${factor}`).toLowerCase();
    return t(`forecast.answer.${level}`, { reason, time });
  }

  function formatNext({ window: { start }, dayIndex: index, confidence }: SpotWindow): string {
    return t(`forecast.answer.${confidence === 'uncertain' ? 'nextUncertain' : 'next'}`, {
      day: formatDate(start, index > MAX_WEEKDAY_INDEX ? 'weekdayDay' : 'weekday', timeZone),
      time: formatShortTime(start, timeZone),
    });
  }

  return {
    level: level === 'go' ? 'marginal' : level,
    title: formatTitle(),
    detail: next
      ? formatNext(next)
      : t(`forecast.answer.${isNextUnknown ? 'nextUnknown' : 'noNext'}`),
    closestHour: closestHour ?? undefined,
  };
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_ROW_HEIGHT,
  },
  text: { flex: 1 },
  error: { width: '100%', marginTop: 6 },
});

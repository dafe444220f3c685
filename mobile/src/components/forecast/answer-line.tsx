import { useState, type ReactNode } from 'react';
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
import { useWindowText } from '@/components/window/use-window-text';
import { WindowSheet } from '@/components/window/window-sheet';
import { SPACING } from '@/constants/theme';
import type { Activity } from '@/domain/activity';
import type { DayOutlook } from '@/domain/planner/day-outlook';
import { findLimitingFactor } from '@/domain/planner/limiting-factors';
import type { SpotWindow } from '@/domain/planner/planner';
import { findClosestHour } from '@/domain/verdict/outlook';
import type { VerdictLevel } from '@/domain/verdict/verdict';
import { useFormatter } from '@/hooks/use-formatter';
import { useWindowSharing } from '@/hooks/use-window-sharing';

import type { ForecastView } from './forecast-view';

const SKELETON_BLOCKS = [
  { height: 20, width: 160 },
  { height: 16, width: 220 },
];
/** Further ahead than this, a weekday alone would be ambiguous. */
const MAX_WEEKDAY_INDEX = 6;

/** The selected day in one line: its best window, or the reason why it has none. */
export function AnswerLine({ view }: { view: ForecastView }) {
  const { activity } = view;
  const outlook = view.outlooks[view.dayIndex];
  if (!activity) return null;
  if (!outlook) return <Skeleton blocks={SKELETON_BLOCKS} />;
  if (outlook.bestWindow) {
    return <WindowAnswer spotWindow={outlook.bestWindow} fetchedAt={view.forecast.fetchedAt} />;
  }
  return <NoWindowAnswer view={view} activity={activity} outlook={outlook} />;
}

function WindowAnswer({ spotWindow, fetchedAt }: { spotWindow: SpotWindow; fetchedAt: number }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { hoursText, measureText, gearText, wetsuitText } = useWindowText(spotWindow);
  const { shareWindow, errorMessage } = useWindowSharing(spotWindow, fetchedAt);
  const { confidence } = spotWindow;
  const details = [measureText, [gearText, wetsuitText].filter(Boolean).join(', ')];
  return (
    <>
      <AnswerRow
        level="go"
        title={`${t('levels.go')} ${hoursText}`}
        detail={[t(`windows.confidences.${confidence}`), ...details].filter(Boolean).join(', ')}
        onPress={() => setIsOpen(true)}
        action={
          <IconButton
            icon="share-outline"
            color="brand"
            label={t('share.window')}
            onPress={() => shareWindow('text')}
          />
        }
      >
        <ConfidenceLabel confidence={confidence} details={details} />
      </AnswerRow>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      {isOpen && <WindowSheet spotWindow={spotWindow} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface NoWindowAnswerProps {
  view: ForecastView;
  activity: Activity;
  outlook: DayOutlook;
}

function NoWindowAnswer({ view, activity, outlook: { hours, level } }: NoWindowAnswerProps) {
  const { t } = useTranslation();
  const { formatDate, formatShortTime } = useFormatter();
  const { conditions, outlooks, dayIndex } = view;
  const { timeZone } = view.forecast;
  const closestHour = findClosestHour(hours, activity, conditions);
  const next = outlooks.slice(dayIndex + 1).find(({ bestWindow }) => bestWindow)?.bestWindow;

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

  const detail = next ? formatNext(next) : t('forecast.answer.noNext');
  return (
    <AnswerRow
      level={level === 'go' ? 'marginal' : level}
      title={formatTitle()}
      detail={detail}
      onPress={() => closestHour && view.explainHour(closestHour)}
    >
      <AppText variant="caption" color="textSecondary">
        {detail}
      </AppText>
    </AnswerRow>
  );
}

interface AnswerRowProps {
  level: VerdictLevel;
  title: string;
  /** `children` in words, for screen readers. */
  detail: string;
  onPress: () => void;
  /** A button beside the row, in place of its chevron. */
  action?: ReactNode;
  children: ReactNode;
}

function AnswerRow({ level, title, detail, onPress, action, children }: AnswerRowProps) {
  return (
    <View style={styles.line}>
      <Touchable
        testID="answer-line"
        label={`${title}. ${detail}`}
        onPress={onPress}
        style={styles.row}
      >
        <VerdictBadge level={level} size={24} />
        <View style={styles.text}>
          <AppText variant="title">{title}</AppText>
          {children}
        </View>
        {!action && <Icon name="chevron-forward" size={18} color="fieldBorder" />}
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});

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
import type { SpotWindow } from '@/domain/planner/planner';
import { useWindowSharing } from '@/hooks/use-window-sharing';

import type { Answer } from './answer';
import type { ForecastView } from './forecast-view';

const SKELETON_BLOCKS = [
  { height: 20, width: 160 },
  { height: 16, width: 220 },
];
/** Fits two lines of detail, so that the timeline keeps its position from one day to the next. */
const MIN_ROW_HEIGHT = TEXT_VARIANTS.title.lineHeight + 2 * TEXT_VARIANTS.caption.lineHeight;

/** The selected day in one line: its best window, or the reason why it has none. */
export function AnswerLine({ view, answer }: { view: ForecastView; answer: Answer | undefined }) {
  if (!view.activity) return null;
  if (!answer) return <Skeleton blocks={SKELETON_BLOCKS} />;
  return <AnswerRow view={view} answer={answer} />;
}

/** One row serves both kinds of answer, so that a change of day updates it without a remount. */
function AnswerRow({ view, answer }: { view: ForecastView; answer: Answer }) {
  const { level, title, detail, windowDetails, closestHour } = answer;
  const bestWindow = view.outlooks[view.dayIndex]?.bestWindow;
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen && !bestWindow) setIsOpen(false);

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

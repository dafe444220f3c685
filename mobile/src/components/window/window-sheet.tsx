import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ForecastBanners } from '@/components/forecast/forecast-banners';
import { openForecast } from '@/components/forecast/open-forecast';
import { TextButton } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { VerdictChip } from '@/components/ui/verdict';
import { SPACING } from '@/constants/theme';
import type { SpotWindow } from '@/domain/planner/planner';
import { findWindowChange } from '@/domain/planner/window-change';
import { useCurrentWindow, type WindowTarget } from '@/hooks/forecast/use-current-window';
import { useSeenWindows } from '@/hooks/forecast/use-seen-windows';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { formatWindowText } from '@/lib/window-text';
import { createChecklist, useChecklists } from '@/stores/checklists';

import { ChecklistChoice } from './checklist-choice';
import { ModelAgreement } from './model-agreement';
import { NoWindowNotice } from './no-window-notice';
import { WindowActions } from './window-actions';
import { WindowFacts } from './window-facts';

interface WindowSheetProps {
  /** The window as it was when opened. The sheet then follows the current forecast. */
  spotWindow: SpotWindow;
  onClose: () => void;
}

export function WindowSheet({ spotWindow, onClose }: WindowSheetProps) {
  const { spot, activity, window: span } = spotWindow;
  const target = { spot, activity, span, model: span.hours[0]!.model };
  return <WindowTargetSheet target={target} openedWindow={spotWindow} onClose={onClose} />;
}

interface WindowTargetSheetProps {
  target: WindowTarget;
  /** Shown while the forecast loads. */
  openedWindow?: SpotWindow;
  /** True when the window's day is already on screen under the sheet. */
  isDayOpen?: boolean;
  onClose: () => void;
}

export function WindowTargetSheet(props: WindowTargetSheetProps) {
  const { target, openedWindow, isDayOpen, onClose } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatActivityName, formatDate, formatTime, formatTimeSpan } = formatter;
  const now = useNow();
  const checklists = useChecklists();
  const [isChoosingChecklist, setIsChoosingChecklist] = useState(false);

  const { spot, activity, span } = target;
  const { state, status, fullWindow, comparison, refresh, ...current } = useCurrentWindow(target);
  const seenWindows = useSeenWindows(target, fullWindow);
  const spotWindow = status === 'loading' ? openedWindow : current.spotWindow;
  const { forecast } = state;
  const timeZone = forecast?.timeZone ?? openedWindow?.timeZone;
  const timeText = spotWindow
    ? formatWindowText(spotWindow, { t, formatter, now, gear: [] }).timeText
    : `${formatDate(span.start, 'shortWeekdayDay', timeZone)} · ${formatTimeSpan(span, timeZone)}`;

  function selectChecklist(checklistId: string): void {
    onClose();
    router.push({ pathname: '/pack/[id]', params: { id: checklistId } });
  }

  function createStarterChecklist(): string {
    const itemTexts = ([activity.sport, 'common'] as const).flatMap((key) =>
      t(`checklists.starterItems.${key}`).split('|'),
    );
    return createChecklist(formatActivityName(activity), itemTexts);
  }

  function openDay(): void {
    onClose();
    if (isDayOpen) return;
    const dayTime = Math.max(now, (spotWindow?.window ?? span).start);
    openForecast(spot.id, { activityId: activity.id, dayTime, model: target.model });
  }

  // The choice replaces the content of the same modal, because iOS shows one at a time.
  if (isChoosingChecklist) {
    return (
      <Sheet title={t('windows.sheet.chooseChecklist')} subtitle={timeText} onClose={onClose}>
        <ChecklistChoice
          checklists={checklists}
          onSelect={selectChecklist}
          onCancel={() => setIsChoosingChecklist(false)}
        />
      </Sheet>
    );
  }

  const subtitle = forecast
    ? t('windows.sheet.subtitle', {
        spot: spot.name,
        day: formatDate(forecast.fetchedAt, 'shortWeekday', timeZone),
        time: formatTime(forecast.fetchedAt, timeZone),
      })
    : spot.name;
  const chipText = `${formatActivityName(activity)} · ${t('levels.go')}`;
  const footer = (
    <>
      {spotWindow && forecast && (
        <WindowActions
          spotWindow={spotWindow}
          fetchedAt={forecast.fetchedAt}
          onPack={() =>
            checklists.length > 1
              ? setIsChoosingChecklist(true)
              : selectChecklist(checklists[0]?.id ?? createStarterChecklist())
          }
        />
      )}
      <TextButton label={t('windows.sheet.openDay')} onPress={openDay} style={styles.openDay} />
    </>
  );
  return (
    <Sheet
      title={timeText}
      subtitle={subtitle}
      accessory={spotWindow && <VerdictChip level="go" sport={activity.sport} text={chipText} />}
      footer={footer}
      onClose={onClose}
    >
      <ForecastBanners states={[state]} timeZone={timeZone} onRetry={refresh} />
      {spotWindow ? (
        <>
          <WindowFacts
            spotWindow={spotWindow}
            forecast={forecast}
            change={fullWindow && findWindowChange(seenWindows, spotWindow.window, fullWindow, now)}
          />
          <ModelAgreement spotWindow={spotWindow} comparison={comparison} onRetry={refresh} />
        </>
      ) : (
        <NoWindowNotice target={target} state={state} status={status} onRetry={refresh} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  openDay: { alignItems: 'center', marginVertical: -SPACING.xs },
});

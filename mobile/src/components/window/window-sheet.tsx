import { useTranslation } from 'react-i18next';

import { openForecast } from '@/components/forecast/open-forecast';
import { ConfidenceLabel } from '@/components/planner/confidence-label';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import type { SpotWindow } from '@/domain/planner/planner';

import { useWindowText } from './use-window-text';

interface WindowSheetProps {
  spotWindow: SpotWindow;
  onClose: () => void;
}

export function WindowSheet({ spotWindow, onClose }: WindowSheetProps) {
  const { t } = useTranslation();
  const { spot, activity, confidence, window } = spotWindow;
  const { timeText, measureText } = useWindowText(spotWindow);

  function openDay(): void {
    onClose();
    openForecast(spot.id, { activityId: activity.id, dayTime: window.start });
  }

  return (
    <Sheet title={timeText} subtitle={spot.name} onClose={onClose}>
      <ConfidenceLabel confidence={confidence} details={[measureText]} />
      <Button variant="secondary" label={t('windows.sheet.openDay')} onPress={openDay} />
    </Sheet>
  );
}

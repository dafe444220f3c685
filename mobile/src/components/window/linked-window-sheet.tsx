import type { Spot } from '@/domain/spot';
import { useSpotActivities } from '@/stores/activities';
import { updateForecastSelection, useForecastSelection } from '@/stores/forecast-selection';
import { useSetting } from '@/stores/settings';

import { WindowTargetSheet } from './window-sheet';

/** The sheet that an alert opens over the forecast of `spot`. */
export function LinkedWindowSheet({ spot }: { spot: Spot }) {
  const { linkedSpan, activityId } = useForecastSelection();
  const activity = useSpotActivities(spot).find(({ id }) => id === activityId);
  const model = useSetting('defaultModel');
  if (!linkedSpan || !activity) return null;
  return (
    <WindowTargetSheet
      isDayOpen
      target={{ spot, activity, span: linkedSpan, model }}
      onClose={() => updateForecastSelection({ linkedSpan: null })}
    />
  );
}

import { router, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { ForecastScreen } from '@/components/forecast/forecast-screen';
import { selectForecast } from '@/components/forecast/open-forecast';
import { BackButton } from '@/components/ui/screen';
import { usePendingConfirmation } from '@/stores/confirmation';
import { useForecastSelection, type ForecastSelection } from '@/stores/forecast-selection';

interface LinkedForecastProps {
  spotId: string;
  selection: Partial<ForecastSelection>;
}

/**
 * Leads a link's route to the Forecast tab. Above another root screen, which can be an edited
 * form, it shows the forecast itself, so that Back returns to that screen unchanged.
 */
export function LinkedForecast(props: LinkedForecastProps) {
  const navigation = useNavigation();
  const openCount = useForecastSelection((selection) => selection.openCount);
  const [link] = useState(() => ({
    ...props,
    previousOpenCount: openCount,
    isAboveScreen: navigation
      .getState()!
      .routes.slice(0, -1)
      .some(({ name }) => name !== '(tabs)'),
  }));

  useEffect(() => {
    usePendingConfirmation.getState()?.respond(false);
    selectForecast(link.spotId, link.selection);
    if (!link.isAboveScreen) router.dismissTo('/forecast');
  }, [link]);

  if (!link.isAboveScreen || openCount === link.previousOpenCount) return null;
  return <ForecastScreen headerLeft={<BackButton />} />;
}

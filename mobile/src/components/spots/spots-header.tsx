import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ForecastBanners } from '@/components/forecast/forecast-banners';
import { NextSessionCard } from '@/components/planner/next-session-card';
import { SPACING } from '@/constants/theme';
import type { ForecastModel } from '@/domain/forecast/forecast';
import type { Spot } from '@/domain/spot';
import { useSpotStates } from '@/hooks/forecast/use-spot-states';
import { useSetting } from '@/stores/settings';

const NO_SPOTS: Spot[] = [];

/** Covers every spot, mounted or not. It renders after the cards, so that it cannot delay them. */
export function SpotsHeader({ spots }: { spots: Spot[] }) {
  const model = useSetting('defaultModel');
  const [firstState] = useSpotStates(spots.slice(0, 1), model).states;
  const [isStarted, setIsStarted] = useState(false);
  if (!isStarted && firstState?.status !== 'loading') setIsStarted(true);
  const deferredSpots = useDeferredValue(isStarted ? spots : NO_SPOTS, NO_SPOTS);
  // Added spots start loading at once, and a deleted one leaves with its card.
  const hasCountChanged = deferredSpots !== NO_SPOTS && deferredSpots.length !== spots.length;
  return <SpotsSummary spots={hasCountChanged ? spots : deferredSpots} model={model} />;
}

function SpotsSummary({ spots, model }: { spots: Spot[]; model: ForecastModel }) {
  const { states, refresh } = useSpotStates(spots, model);
  return (
    <View style={styles.header}>
      <ForecastBanners states={states} onRetry={refresh} />
      <NextSessionCard states={states} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { DataCredits } from '@/components/forecast/data-credits';
import { ForecastBanners } from '@/components/forecast/forecast-banners';
import { TextButton } from '@/components/ui/button';
import { ListCard } from '@/components/ui/list';
import { screenStyles } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { type SpotWindow } from '@/domain/planner/planner';
import { pickBestWindows } from '@/domain/planner/ranking';
import type { Planner } from '@/hooks/forecast/use-planner';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { splitIntoChunks } from '@/lib/chunk';
import type { PlannerRowState } from '@/queries/planner-rows';

import { GridCard } from './grid-card';
import { WindowRow } from './window-row';
import { WindowsHeader } from './windows-header';

/** Cards are the unit of virtualization. */
const SPOTS_PER_CARD = 6;
const WINDOWS_PER_CARD = 12;
/** Further spots are behind a button, so that the windows stay within reach. */
const COLLAPSED_SPOT_COUNT = 12;

type Item = { key: string } & (
  | { kind: 'grid'; rows: PlannerRowState[] }
  | { kind: 'windows'; spotWindows: SpotWindow[] }
  | { kind: 'spotsToggle' | 'windowsHeader' | 'windowsToggle' }
);

export function PlannerList({ planner }: { planner: Planner }) {
  const { rows, options, states, windows: allWindows, refresh } = planner;
  const { t } = useTranslation();
  const refreshControlProps = useRefreshControl(refresh);
  const [showsAllSpots, setShowsAllSpots] = useState(false);
  const [showsAllWindows, setShowsAllWindows] = useState(false);
  const bestWindows = pickBestWindows(allWindows);

  const items = splitIntoChunks(
    showsAllSpots ? rows : rows.slice(0, COLLAPSED_SPOT_COUNT),
    SPOTS_PER_CARD,
  ).map((cardRows, index): Item => ({ kind: 'grid', key: `grid:${index}`, rows: cardRows }));
  if (rows.length > COLLAPSED_SPOT_COUNT) items.push({ kind: 'spotsToggle', key: 'spotsToggle' });
  items.push({ kind: 'windowsHeader', key: 'windowsHeader' });
  splitIntoChunks(showsAllWindows ? allWindows : bestWindows, WINDOWS_PER_CARD).forEach(
    (spotWindows, index) => items.push({ kind: 'windows', key: `windows:${index}`, spotWindows }),
  );
  if (allWindows.length > bestWindows.length) {
    items.push({ kind: 'windowsToggle', key: 'windowsToggle' });
  }

  function renderItem({ item, index }: ListRenderItemInfo<Item>) {
    switch (item.kind) {
      case 'grid':
        return (
          <View style={styles.grid}>
            {index === 0 && <ForecastBanners states={states} onRetry={refresh} />}
            <GridCard rows={item.rows} options={options} hasTitle={index === 0} />
          </View>
        );
      case 'spotsToggle':
        return (
          <TextButton
            label={t(`planner.grid.${showsAllSpots ? 'showFewer' : 'showAll'}`, {
              count: rows.length,
            })}
            onPress={() => setShowsAllSpots(!showsAllSpots)}
            style={styles.toggle}
          />
        );
      case 'windowsHeader':
        return (
          <WindowsHeader
            title={t(`planner.windows.${showsAllWindows ? 'all' : 'best'}`)}
            rows={rows}
            hasWindows={allWindows.length > 0}
            onRetry={refresh}
          />
        );
      case 'windows':
        return (
          <ListCard>
            {item.spotWindows.map((spotWindow) => (
              <WindowRow
                key={`${spotWindow.spot.id}:${spotWindow.window.start}`}
                spotWindow={spotWindow}
              />
            ))}
          </ListCard>
        );
      case 'windowsToggle':
        return (
          <TextButton
            label={t(`planner.windows.${showsAllWindows ? 'showBest' : 'showAll'}`, {
              count: allWindows.length,
            })}
            onPress={() => setShowsAllWindows(!showsAllWindows)}
            style={styles.toggle}
          />
        );
    }
  }

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      windowSize={3}
      ListFooterComponent={DataCredits}
      refreshControl={<RefreshControl {...refreshControlProps} />}
      contentContainerStyle={screenStyles.content}
    />
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.md },
  toggle: { alignItems: 'center' },
});

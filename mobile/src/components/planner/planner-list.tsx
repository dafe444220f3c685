import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { AlertOffer } from '@/components/alerts/alert-offer';
import { DataCredits } from '@/components/forecast/data-credits';
import { TextButton } from '@/components/ui/button';
import { ListCard } from '@/components/ui/list';
import { screenStyles } from '@/components/ui/screen';
import { WindowSheet } from '@/components/window/window-sheet';
import { SPACING } from '@/constants/theme';
import type { SpotWindow } from '@/domain/planner/planner';
import { pickBestWindows, rankWindows } from '@/domain/planner/ranking';
import type { Planner } from '@/hooks/forecast/use-planner';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { splitIntoChunks } from '@/lib/chunk';
import type { PlannerRowState } from '@/queries/planner-rows';

import { GridCard } from './grid-card';
import { createScrollGroup } from './use-linked-scroll';
import { WindowRow } from './window-row';
import { WindowsHeader } from './windows-header';

/** Cards are the unit of virtualization. */
const SPOTS_PER_CARD = 6;
const WINDOWS_PER_CARD = 12;
const BEST_WINDOW_COUNT = 3;

type Item = { key: string } & (
  | { kind: 'windows'; spotWindows: SpotWindow[] }
  | { kind: 'toggle' }
  | { kind: 'grid'; rows: PlannerRowState[]; hasTitle: boolean }
);

/** The best windows are on different days. The others follow the toggle, so that it never moves. */
function listItems({ rows, windows }: Planner, showsAllWindows: boolean): Item[] {
  const bestWindows = pickBestWindows(windows).slice(0, BEST_WINDOW_COUNT);
  const otherWindows = windows.filter((spotWindow) => !bestWindows.includes(spotWindow));
  const items: Item[] = [];
  if (bestWindows.length > 0)
    items.push({ kind: 'windows', key: 'best', spotWindows: bestWindows });
  if (otherWindows.length > 0) items.push({ kind: 'toggle', key: 'toggle' });
  if (showsAllWindows) {
    splitIntoChunks(rankWindows(otherWindows), WINDOWS_PER_CARD).forEach((spotWindows, index) =>
      items.push({ kind: 'windows', key: `windows:${index}`, spotWindows }),
    );
  }
  splitIntoChunks(rows, SPOTS_PER_CARD).forEach((cardRows, index) =>
    items.push({ kind: 'grid', key: `grid:${index}`, rows: cardRows, hasTitle: index === 0 }),
  );
  return items;
}

export function PlannerList({ planner }: { planner: Planner }) {
  const { t } = useTranslation();
  const refreshControlProps = useRefreshControl(planner.refresh);
  const [scrollGroup] = useState(createScrollGroup);
  const [showsAllWindows, setShowsAllWindows] = useState(false);
  const [openedWindow, setOpenedWindow] = useState<SpotWindow | null>(null);

  function renderItem({ item }: ListRenderItemInfo<Item>) {
    switch (item.kind) {
      case 'windows':
        return (
          <ListCard>
            {item.spotWindows.map((spotWindow) => (
              <WindowRow
                key={`${spotWindow.spot.id}:${spotWindow.window.start}`}
                spotWindow={spotWindow}
                onOpen={setOpenedWindow}
              />
            ))}
          </ListCard>
        );
      case 'toggle':
        return (
          <TextButton
            label={t(`planner.windows.${showsAllWindows ? 'showBest' : 'showAll'}`, {
              count: planner.windows.length,
            })}
            aria-expanded={showsAllWindows}
            onPress={() => setShowsAllWindows(!showsAllWindows)}
            style={styles.toggle}
          />
        );
      case 'grid':
        return (
          <View style={styles.grid}>
            {item.hasTitle && <AlertOffer windows={planner.windows} />}
            <GridCard
              rows={item.rows}
              hasTitle={item.hasTitle}
              options={planner.options}
              scrollGroup={scrollGroup}
            />
          </View>
        );
    }
  }

  return (
    <>
      <FlatList
        data={listItems(planner, showsAllWindows)}
        renderItem={renderItem}
        initialNumToRender={3}
        maxToRenderPerBatch={2}
        windowSize={3}
        ListHeaderComponent={<WindowsHeader planner={planner} />}
        ListFooterComponent={DataCredits}
        refreshControl={<RefreshControl {...refreshControlProps} />}
        contentContainerStyle={screenStyles.content}
      />
      {openedWindow && (
        <WindowSheet spotWindow={openedWindow} onClose={() => setOpenedWindow(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.md },
  toggle: { alignItems: 'center', marginVertical: -SPACING.sm },
});

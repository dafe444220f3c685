import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type RenderItemParams } from 'react-native-draggable-flatlist';
import { RefreshControl } from 'react-native-gesture-handler';

import { DataCredits } from '@/components/forecast/data-credits';
import { SectionTitle } from '@/components/ui/card';
import { DragList } from '@/components/ui/drag-list';
import { SPACING } from '@/constants/theme';
import type { Spot } from '@/domain/spot';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { reorderSpots } from '@/stores/spots';

import { SpotCard } from './spot-card';
import { SpotsHeader } from './spots-header';
import { useNewSpotScroll } from './use-new-spot-scroll';

type GroupName = 'favourites' | 'others' | 'all';
type Row = Spot | GroupName;

/** Leaves the first points of a swipe to scrolling and to pull to refresh. */
const DRAG_ACTIVATION_DISTANCE = 20;
/** Lifting a half-hidden card starts the automatic scroll, so it must be slow enough to react to. */
const AUTOSCROLL_SPEED = 40;
/** Fills a phone's screen. */
const INITIAL_CARD_COUNT = 3;

interface SpotListProps {
  /** In display order. */
  spots: Spot[];
  onRefresh: () => Promise<unknown>;
}

export function SpotList({ spots, onRefresh }: SpotListProps) {
  const refreshControlProps = useRefreshControl(onRefresh);
  const [droppedRows, setDroppedRows] = useState<Row[] | null>(null);
  const [isDragging, setIsDragging] = useState(false);
  const { listRef, handleViewableItemsChanged } = useNewSpotScroll<GroupName>(spots);
  const rows = buildRows(spots);
  const titleCount = rows.length - spots.length;

  // The list clears a row's drag offset only when that row moves. So it shows the order as
  // dropped for one frame, also when a spot dropped in the other group returns to its own.
  function handleDragEnd({ data }: { data: Row[] }): void {
    setIsDragging(false);
    setDroppedRows(data);
    reorderSpots(data.flatMap((row) => (typeof row === 'string' ? [] : row.id)));
    requestAnimationFrame(() => setDroppedRows(null));
  }

  return (
    <DragList
      ref={listRef}
      onViewableItemsChanged={handleViewableItemsChanged}
      data={droppedRows ?? rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      onDragBegin={() => setIsDragging(true)}
      onDragEnd={handleDragEnd}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      autoscrollSpeed={AUTOSCROLL_SPEED}
      initialNumToRender={titleCount + INITIAL_CARD_COUNT}
      maxToRenderPerBatch={1}
      windowSize={3}
      ListHeaderComponent={
        <>
          <SpotsHeader spots={spots} />
          {spots.some(({ favourite }) => favourite) && <GroupTitle groupName="favourites" />}
        </>
      }
      ListFooterComponent={DataCredits}
      ListFooterComponentStyle={styles.row}
      // On Android, pull to refresh would capture a downward drag at the top of the list.
      refreshControl={<RefreshControl enabled={!isDragging} {...refreshControlProps} />}
      containerStyle={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

/** The favourites' title is in the list's header, so that a first star mounts and shifts no row. */
function buildRows(spots: Spot[]): Row[] {
  const favourites = spots.filter((spot) => spot.favourite);
  const others = spots.filter((spot) => !spot.favourite);
  if (favourites.length === 0) return ['all', ...others];
  if (others.length === 0) return favourites;
  return [...favourites, 'others', ...others];
}

function getRowKey(row: Row): string {
  return typeof row === 'string' ? 'group-title' : row.id;
}

function renderRow({ item, drag, isActive }: RenderItemParams<Row>) {
  if (typeof item === 'string') return <GroupTitle groupName={item} />;
  return (
    <View style={styles.row}>
      <SpotCard spot={item} isDragged={isActive} onDragStart={drag} />
    </View>
  );
}

function GroupTitle({ groupName }: { groupName: GroupName }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <SectionTitle title={t(`spots.groups.${groupName}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: SPACING.lg },
  row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});

import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { SectionTitle } from '@/components/ui/card';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/floating-button';
import { SPACING } from '@/constants/theme';
import type { BusinessCategory } from '@/domain/business';
import type { BusinessGroup } from '@/domain/business-groups';
import { useColors } from '@/hooks/use-colors';
import { useIsOnline } from '@/hooks/use-is-online';
import { useServices } from '@/services/services';

import { BusinessPin } from './business-pin';
import { BusinessRow } from './business-row';

const SCROLL_RETRY_DELAY_MS = 100;

function buildRows(groups: BusinessGroup[]) {
  return groups.flatMap(({ entries }) =>
    entries.map((entry, index) => ({
      ...entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  );
}

interface BusinessDirectoryProps {
  groups: BusinessGroup[];
  /** The active filter. A change clears the selection, so that the map fits the new pins. */
  category: BusinessCategory | null;
}

/** The map above the list. A pin and its row select each other. */
export function BusinessDirectory({ groups, category }: BusinessDirectoryProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { MapView } = useServices();
  const isOnline = useIsOnline();
  const listRef = useRef<FlatList>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // Only a row centres the map: a pressed pin is already in view.
  const [centeredId, setCenteredId] = useState<string | null>(null);
  const [previousCategory, setPreviousCategory] = useState(category);
  const rows = buildRows(groups);

  if (category !== previousCategory) {
    setPreviousCategory(category);
    setSelectedId(null);
    setCenteredId(null);
  }

  function toggleRow(businessId: string): void {
    const nextId = businessId === selectedId ? null : businessId;
    setSelectedId(nextId);
    setCenteredId(nextId);
  }

  function selectPin(businessId: string): void {
    setSelectedId(businessId);
    const index = rows.findIndex(({ business }) => business.id === businessId);
    listRef.current?.scrollToIndex({ index });
  }

  /** Rows vary in height, so this scrolls to an unrendered row's estimated offset and retries. */
  function retryScroll(failure: { index: number; averageItemLength: number }): void {
    const { index, averageItemLength } = failure;
    listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    const list = listRef.current;
    // A change of filter replaces the list, which invalidates `index`.
    setTimeout(() => {
      if (listRef.current === list) list?.scrollToIndex({ index });
    }, SCROLL_RETRY_DELAY_MS);
  }

  return (
    <>
      <View style={[styles.map, { backgroundColor: colors.sea }]}>
        <MapView
          center={rows.find(({ business }) => business.id === centeredId)?.business ?? null}
          markers={rows.map(({ business }) => ({
            id: business.id,
            position: { lat: business.lat, lon: business.lon },
            label: business.name,
            isSelected: business.id === selectedId,
            content: (
              <BusinessPin category={business.category} isSelected={business.id === selectedId} />
            ),
          }))}
          onSelectMarker={selectPin}
          accessibilityLabel={t('businesses.map')}
        />
      </View>
      <FlatList
        key={category}
        ref={listRef}
        data={rows}
        extraData={selectedId}
        keyExtractor={({ business }) => business.id}
        renderItem={({ item }: { item: (typeof rows)[number] }) => (
          <>
            {item.isFirst && (
              <View style={styles.groupTitle}>
                <SectionTitle title={t(`businesses.categories.${item.business.category}`)} />
              </View>
            )}
            <BusinessRow
              {...item}
              isSelected={item.business.id === selectedId}
              onSelect={toggleRow}
            />
          </>
        )}
        windowSize={7}
        onScrollToIndexFailed={retryScroll}
        ListHeaderComponent={
          isOnline ? null : (
            <Banner icon="cloud-offline-outline" message={t('businesses.offline')} />
          )
        }
        ListHeaderComponentStyle={styles.banner}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: '30%', overflow: 'hidden' },
  list: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  banner: { paddingTop: SPACING.md },
  groupTitle: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});

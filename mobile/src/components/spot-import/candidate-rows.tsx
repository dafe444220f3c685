import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type ViewToken } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import type { CandidateSelection } from '@/domain/imports/candidate-selection';
import type { SpotCandidate } from '@/domain/imports/spot-candidates';

import { CandidateRow } from './candidate-row';

/** A row that is visible for less than `minimumViewTime` does not count as viewed. */
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1, minimumViewTime: 100 };

interface CandidateRowsProps {
  candidates: SpotCandidate[];
  /** The filter that `candidates` match. A change scrolls to the first row. */
  query: string;
  selection: CandidateSelection;
  /** Disables the rows that are not selected. */
  isFull: boolean;
  onChange: (candidate: SpotCandidate, isSelected: boolean) => void;
  header: ReactElement | null;
  footer: ReactElement | null;
}

export function CandidateRows(props: CandidateRowsProps) {
  const { candidates, query, selection, isFull, onChange, header, footer } = props;
  const { t } = useTranslation();
  const [viewedCandidates, setViewedCandidates] = useState<ReadonlySet<SpotCandidate>>(new Set());
  const listRef = useRef<FlatList<SpotCandidate>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function markViewed({ viewableItems }: { viewableItems: ViewToken<SpotCandidate>[] }): void {
    setViewedCandidates(
      (current) => new Set([...current, ...viewableItems.map(({ item }) => item)]),
    );
  }

  return (
    <FlatList
      ref={listRef}
      testID="spot-candidates"
      data={candidates}
      keyExtractor={({ index }) => String(index)}
      renderItem={({ item, index }) => (
        <CandidateRow
          candidate={item}
          isFirst={index === 0}
          isLast={index === candidates.length - 1}
          isSelected={selection.has(item)}
          isDisabled={isFull && !selection.has(item)}
          showsShore={viewedCandidates.has(item)}
          onChange={onChange}
        />
      )}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={markViewed}
      windowSize={5}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={
        <AppText color="textSecondary" isCentered>
          {t('spotImport.noMatch')}
        </AppText>
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { padding: SPACING.lg, paddingTop: SPACING.md },
  footer: { paddingTop: SPACING.md },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Pill, PillStrip } from '@/components/ui/pill';
import { SPACING } from '@/constants/theme';
import type { SourceFeed } from '@/hooks/news/use-source-feeds';
import { useColors } from '@/hooks/use-colors';

import { describeFeedError } from './describe-feed-error';

interface SourceFilterProps {
  feeds: SourceFeed[];
  /** Null selects every source. */
  selectedId: string | null;
  onSelect: (sourceId: string | null) => void;
}

export function SourceFilter({ feeds, selectedId, onSelect }: SourceFilterProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <PillStrip
      label={t('news.filter')}
      style={[styles.strip, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <Pill label={t('news.all')} isSelected={selectedId === null} onPress={() => onSelect(null)} />
      {feeds.map(({ source, error }) => (
        <Pill
          key={source.id}
          label={source.title}
          error={error ? describeFeedError(t, error) : undefined}
          maxWidth={200}
          isSelected={source.id === selectedId}
          onPress={() => onSelect(source.id)}
        />
      ))}
    </PillStrip>
  );
}

const styles = StyleSheet.create({
  strip: { paddingVertical: SPACING.xs, borderBottomWidth: 1 },
});

import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShoreThumbnail } from '@/components/shore/shore-thumbnail';
import { AppText } from '@/components/ui/app-text';
import { CardSegment } from '@/components/ui/card-segment';
import { Icon } from '@/components/ui/icon';
import { Divider } from '@/components/ui/list';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import type { SpotCandidate } from '@/domain/imports/spot-candidates';
import { useShore } from '@/hooks/forecast/use-shore';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';
import { describeShore } from '@/lib/shore-text';

const THUMBNAIL_SIZE = 52;

interface CandidateRowProps {
  candidate: SpotCandidate;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  /** Without it, the shoreline is neither read nor analysed. */
  showsShore: boolean;
  onChange: (candidate: SpotCandidate, isSelected: boolean) => void;
}

export function CandidateRow(props: CandidateRowProps) {
  const { candidate, isFirst, isLast, isSelected, isDisabled, showsShore, onChange } = props;
  const { name, duplicate } = candidate;
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const colors = useColors();
  const shore = useShore(showsShore && !duplicate ? candidate : null) ?? 'loading';
  const isDimmed = duplicate !== null && !isSelected;

  function getSubtitle(): string {
    if (duplicate) {
      const distance = formatDistance(duplicate.distanceM);
      return t(`spotImport.duplicate.${duplicate.kind}`, { distance, name: duplicate.name });
    }
    if (typeof shore === 'string') return t(`spotForm.shore.${shore}.title`);
    return shore.kind === 'twoSided' ? t('spotImport.twoSided') : describeShore(t, shore).title;
  }
  const subtitle = getSubtitle();

  function toggleSelection(): void {
    void selectionAsync();
    onChange(candidate, !isSelected);
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={styles.segment}>
      <Touchable
        label={`${name}, ${subtitle}`}
        role="checkbox"
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={toggleSelection}
        style={styles.row}
      >
        <View style={[styles.frame, { backgroundColor: colors.muted }, isDimmed && styles.dimmed]}>
          {showsShore && <ShoreThumbnail position={candidate} size={THUMBNAIL_SIZE} />}
        </View>
        <View style={styles.text}>
          <AppText variant="subtitle" color={isDimmed ? 'textSecondary' : 'text'}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        <Icon name={isSelected ? 'checkbox' : 'square-outline'} size={26} color="brand" />
      </Touchable>
      {!isLast && <Divider />}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  frame: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.md },
  dimmed: { opacity: 0.5 },
  text: { flex: 1 },
});

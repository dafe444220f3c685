import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/button';
import { CardSegment } from '@/components/ui/card-segment';
import { IconTile } from '@/components/ui/list';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import type { BusinessEntry } from '@/domain/business-groups';
import { useFormatter } from '@/hooks/use-formatter';

import { CategoryIcon } from './category-icon';

interface BusinessRowProps extends BusinessEntry {
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  onSelect: (businessId: string) => void;
}

export function BusinessRow(props: BusinessRowProps) {
  const { business, distance, isFirst, isLast, isSelected, onSelect } = props;
  const { id, name, category, note } = business;
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const distanceText =
    distance &&
    t(distance.spotName === null ? 'businesses.fromRider' : 'businesses.fromSpot', {
      distance: formatDistance(distance.distanceM),
      name: distance.spotName,
    });

  return (
    <CardSegment {...{ isFirst, isLast, isSelected }} style={styles.row}>
      <Touchable
        label={[name, distanceText, note].filter(Boolean).join(', ')}
        // `aria-selected` is invalid on a button, but native screen readers announce this state.
        accessibilityState={{ selected: isSelected }}
        onPress={() => onSelect(id)}
        style={styles.summary}
      >
        <IconTile>
          <CategoryIcon category={category} color="brand" isFilled={isSelected} />
        </IconTile>
        <View style={styles.text}>
          <AppText variant="rowTitle">{name}</AppText>
          {distanceText && (
            <AppText variant="caption" color="textSecondary">
              {distanceText}
            </AppText>
          )}
          {isSelected && note !== '' && <AppText>{note}</AppText>}
        </View>
      </Touchable>
      <IconButton
        icon="create-outline"
        size={20}
        label={t('businesses.edit', { name })}
        onPress={() => router.push({ pathname: '/business/[id]', params: { id } })}
      />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderBottomWidth: 1,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, gap: SPACING.xxs },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpotPickerSheet } from '@/components/spots/spot-picker-sheet';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { fieldStyles } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { MAX_REPORTER_DISTANCE_M } from '@/domain/reports/report';
import type { Spot } from '@/domain/spot';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';

interface SpotFieldProps {
  spot: Spot;
  /** From the rider to `spot`; null without a position. */
  distanceM: number | null;
  onSelect: (spot: Spot) => void;
}

export function SpotField({ spot, distanceM, onSelect }: SpotFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDistance } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const distanceText =
    distanceM === null
      ? undefined
      : t('reportForm.distance', { distance: formatDistance(distanceM) });
  const isInRange = distanceM !== null && distanceM <= MAX_REPORTER_DISTANCE_M;

  return (
    <>
      <Touchable
        label={t('reportForm.spot', { name: spot.name })}
        accessibilityHint={distanceText}
        onPress={() => setIsOpen(true)}
        style={[
          fieldStyles.frame,
          styles.field,
          { backgroundColor: colors.card, borderColor: colors.fieldBorder },
        ]}
      >
        <View style={styles.content}>
          <AppText variant="action" style={styles.name}>
            {spot.name}
          </AppText>
          {distanceText && (
            <View style={styles.distance}>
              <Icon
                name={isInRange ? 'checkmark-circle' : 'alert-circle'}
                size={16}
                color={isInRange ? 'go' : 'onNo'}
              />
              <AppText variant="caption" color="textSecondary" isDense>
                {distanceText}
              </AppText>
            </View>
          )}
        </View>
        <Icon name="chevron-down" size={18} color="text" />
      </Touchable>
      {isOpen && (
        <SpotPickerSheet
          selectedSpotId={spot.id}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: { flexShrink: 1 },
  distance: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Skeleton } from '@/components/ui/skeleton';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsOnline } from '@/hooks/use-is-online';
import type { PlannerRowState } from '@/queries/planner-rows';

import { getRowCalendar, useGridSizes } from './grid-layout';
import { CELL_HEIGHT } from './grid-row';

/** The part of a row that does not scroll: the spot's name, and the reason for missing cells. */
export function GridRowLabel({ row, now }: { row: PlannerRowState; now: number }) {
  const { t } = useTranslation();
  const { formatUtcOffset } = useFormatter();
  const isOnline = useIsOnline();
  const { nameLineCount, nameHeight, datesHeight } = useGridSizes(row.spot.name);
  const { spotTimeZone, hasOwnDates } = getRowCalendar(row, now);
  const notes = [
    spotTimeZone && formatUtcOffset(now, spotTimeZone),
    row.status === 'seaMissing' && t('planner.grid.seaMissing'),
  ].filter(Boolean);

  return (
    <View>
      <View style={[styles.heading, { height: nameHeight }]}>
        <AppText variant="strong" numberOfLines={nameLineCount} isDense style={styles.name}>
          {row.spot.name}
        </AppText>
        {notes.length > 0 && (
          <AppText color="textSecondary" numberOfLines={1} isDense style={styles.notes}>
            {`\u00A0· ${notes.join(' · ')}`}
          </AppText>
        )}
      </View>
      <View style={[styles.body, { height: MIN_TARGET_SIZE + (hasOwnDates ? datesHeight : 0) }]}>
        {row.status === 'loading' && <Skeleton blocks={[{ height: CELL_HEIGHT }]} />}
        {row.status === 'unavailable' && (
          <AppText variant="caption" color="textSecondary" isDense>
            {t(`forecast.${isOnline ? 'failed' : 'offline'}.title`)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-end' },
  name: { flexShrink: 1 },
  notes: { maxWidth: '70%', flexShrink: 0 },
  body: { justifyContent: 'center' },
});

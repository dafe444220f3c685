import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ColumnHeadings,
  HourCells,
  hourColumns,
  useHourText,
} from '@/components/forecast/hour-cells';
import { Card, SectionTitle } from '@/components/ui/card';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import type { Session, SnapshotHour } from '@/domain/sessions/session';
import { useColors } from '@/hooks/use-colors';

export function SnapshotTable({ session }: { session: Session }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.title}>
        <SectionTitle title={t('forecast.hours.title')} />
      </View>
      <ColumnHeadings hasVerdicts={false} />
      {session.snapshot.map((hour) => (
        <SnapshotRow key={hour.time} hour={hour} timeZone={session.spot.timeZone ?? undefined} />
      ))}
    </Card>
  );
}

function SnapshotRow({ hour, timeZone }: { hour: SnapshotHour; timeZone: string | undefined }) {
  const colors = useColors();
  const text = useHourText(hour, timeZone);
  return (
    <View
      testID="snapshot-row"
      accessible
      aria-label={text.description}
      style={[hourColumns.row, styles.row, { borderColor: colors.border }]}
    >
      <HourCells hour={hour} text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  title: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  row: { minHeight: MIN_TARGET_SIZE, borderTopWidth: 1 },
});

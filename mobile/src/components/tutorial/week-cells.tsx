import { StyleSheet, View } from 'react-native';

import { DayCell, type DayCellValue } from '@/components/planner/day-cell';
import { AppText } from '@/components/ui/app-text';
import type { Confidence } from '@/domain/planner/confidence';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { useFormatter } from '@/hooks/use-formatter';

/** A Thursday. The pictures show its weekday only. */
const FIRST_DAY_START = Date.UTC(2026, 0, 1);

type PictureDay = 'no' | 'marginal' | [startHour: number, endHour: number, confidence: Confidence];

export function getPictureSpan(dayIndex: number, startHour: number, endHour: number) {
  const dayStart = FIRST_DAY_START + dayIndex * DAY_MS;
  return { start: dayStart + startHour * HOUR_MS, end: dayStart + endHour * HOUR_MS };
}

function toCellValue(day: PictureDay, dayIndex: number): DayCellValue {
  if (typeof day === 'string') return { level: day, bestWindow: undefined };
  const [startHour, endHour, confidence] = day;
  const window = getPictureSpan(dayIndex, startHour, endHour);
  return { level: 'go', bestWindow: { window, timeZone: 'UTC', confidence } };
}

/** A row of day cells in a tutorial picture. */
export function WeekCells({ days, hasWeekdays }: { days: PictureDay[]; hasWeekdays?: boolean }) {
  const { formatDate } = useFormatter();
  return (
    <View style={styles.row}>
      {days.map((day, dayIndex) => (
        <View key={dayIndex} style={styles.day}>
          {hasWeekdays && (
            <AppText variant="micro" color="textSecondary" isCentered>
              {formatDate(FIRST_DAY_START + dayIndex * DAY_MS, 'shortWeekday', 'UTC')}
            </AppText>
          )}
          <DayCell day={toCellValue(day, dayIndex)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  day: { flex: 1, gap: 3 },
});

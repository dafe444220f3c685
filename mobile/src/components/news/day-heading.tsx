import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionTitle } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useQuarterHour } from '@/hooks/use-now';

interface DayHeadingProps {
  /** Null for an undated item. */
  time: number | null;
  /** The time of the row above; undefined in the first row. */
  previousTime: number | null | undefined;
}

/** Shows the day of `time` in the phone's zone, unless the row above has the same day. */
export function DayHeading({ time, previousTime }: DayHeadingProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const now = useQuarterHour();
  if (time === previousTime || (time && previousTime && isSameDay(time, previousTime))) return null;

  function formatDay(dayTime: number): string {
    const ageInDays = differenceInCalendarDays(now, dayTime);
    if (ageInDays === 0) return t('news.days.today');
    if (ageInDays === 1) return t('news.days.yesterday');
    return formatDate(dayTime, isSameYear(now, dayTime) ? 'weekdayDayMonth' : 'date');
  }

  return (
    <View style={styles.heading}>
      <SectionTitle title={time === null ? t('news.days.undated') : formatDay(time)} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: SPACING.md },
});

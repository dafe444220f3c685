import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WindChart } from '@/components/charts/wind-chart';
import { AppText } from '@/components/ui/app-text';
import { Card, InfoButton, SectionTitle } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { VerdictBadge } from '@/components/ui/verdict';
import { WindDirection } from '@/components/ui/wind-direction';
import { WindPair } from '@/components/ui/wind-pair';
import { SPACING } from '@/constants/theme';
import type { ForecastHour } from '@/domain/forecast/forecast';
import { computeLevel } from '@/domain/verdict/verdict';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';

import type { ForecastView } from './forecast-view';

export function WindCard({ view }: { view: ForecastView }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const now = useNow();
  const [cursorTime, setCursorTime] = useState<number | null>(null);
  const { conditions, forecast, activity, day } = view;
  const cursorHour = day.hours.find((hour) => hour.time === cursorTime);
  const levels = activity ? day.hours.map((hour) => computeLevel(hour, activity, conditions)) : [];
  const title = t('forecast.wind.title', {
    date: formatDate(day.start, 'weekdayDayShortMonth', forecast.timeZone),
  });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {cursorHour ? (
          <CursorReadout view={view} hour={cursorHour} />
        ) : (
          <SectionTitle
            title={title}
            accessory={<InfoButton title={title} info={t('forecast.wind.info')} />}
          />
        )}
      </View>
      {day.hours.some((hour) => hour.windKt !== null) ? (
        <WindChart
          hours={day.hours}
          levels={levels}
          idealWind={activity}
          timeZone={forecast.timeZone}
          now={now}
          cursorTime={cursorHour?.time ?? null}
          onCursorChange={setCursorTime}
        />
      ) : (
        <AppText color="textSecondary">{t('forecast.wind.noData')}</AppText>
      )}
      <SunLine view={view} />
    </Card>
  );
}

/** Replaces the card's title with the values under the finger. */
function CursorReadout({ view, hour }: { view: ForecastView; hour: ForecastHour }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { conditions, forecast, activity } = view;
  const time = formatTime(hour.time, forecast.timeZone);
  const level = activity && computeLevel(hour, activity, conditions);
  return (
    <Touchable
      label={level ? `${time}, ${t(`levels.${level}`)}` : time}
      accessibilityHint={t('verdict.explainHint')}
      onPress={() => view.explainHour(hour)}
      style={styles.readout}
    >
      <AppText variant="value" isDense>
        {time}
      </AppText>
      <WindPair size="small" windKt={hour.windKt} gustKt={hour.gustKt} />
      <WindDirection dirDeg={hour.dirDeg} />
      <View style={styles.readoutVerdict}>{level && <VerdictBadge level={level} />}</View>
    </Touchable>
  );
}

function SunLine({ view: { day, forecast } }: { view: ForecastView }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { sunTimes, hours } = day;

  if (!sunTimes) {
    if (hours.every((hour) => hour.isDay === true))
      return <SunItem text={t('forecast.sun.polarDay')} />;
    if (hours.every((hour) => hour.isDay === false)) {
      return <SunItem isNight text={t('forecast.sun.polarNight')} />;
    }
    return null;
  }
  const sunrise = formatTime(sunTimes.sunrise, forecast.timeZone);
  const sunset = formatTime(sunTimes.sunset, forecast.timeZone);
  return (
    <View style={styles.sunLine}>
      <SunItem text={t('forecast.sun.sunrise', { time: sunrise })} />
      <SunItem isNight text={t('forecast.sun.sunset', { time: sunset })} />
    </View>
  );
}

function SunItem({ text, isNight }: { text: string; isNight?: boolean }) {
  return (
    <View style={styles.sunItem}>
      <Icon name={isNight ? 'moon-outline' : 'sunny-outline'} size={14} />
      <AppText variant="caption" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  header: { justifyContent: 'center', minHeight: 44, marginBottom: -SPACING.sm },
  readout: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  readoutVerdict: { flex: 1, alignItems: 'flex-end' },
  sunLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
  },
  sunItem: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});

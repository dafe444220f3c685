import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { TextButton } from '@/components/ui/button';
import { Card, InfoButton, SectionTitle } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import type { ForecastHour } from '@/domain/forecast/forecast';
import { getRemainingHours } from '@/domain/verdict/outlook';
import { useFormatter } from '@/hooks/use-formatter';
import { useQuarterHour } from '@/hooks/use-now';

import { isFilledFromMixed, type ForecastView } from './forecast-view';
import { ColumnHeadings } from './hour-cells';
import { HourRow } from './hour-row';

/** Today starts at the current hour. A later day starts at dawn until the rider asks for more. */
export function HourTable({ view }: { view: ForecastView }) {
  const { t } = useTranslation();
  const { rainUnitLabel, speedUnitLabel } = useFormatter();
  const now = useQuarterHour();
  const [showsEarlyHours, setShowsEarlyHours] = useState(false);
  const remainingHours = getRemainingHours(view.day.hours, now);
  const startsAtDawn = view.day.start > now && view.activity?.daylightOnly && !showsEarlyHours;
  const dawnIndex = remainingHours.findIndex((hour) => hour.isDay) - 1;
  const hiddenHourCount = startsAtDawn ? Math.max(0, dawnIndex) : 0;
  const hours = remainingHours.slice(hiddenHourCount);
  const firstMixedHour = hours.find((hour) => isFilledFromMixed(hour, view));
  const title = t('forecast.hours.title');
  const info = t('forecast.hours.info', { unit: speedUnitLabel, rainUnit: rainUnitLabel });

  return (
    <Card style={styles.card}>
      <View style={styles.title}>
        <SectionTitle title={title} accessory={<InfoButton title={title} info={info} />} />
      </View>
      {hiddenHourCount > 0 && (
        <TextButton
          label={t('forecast.hours.showEarly')}
          onPress={() => setShowsEarlyHours(true)}
          style={styles.showEarly}
        />
      )}
      <ColumnHeadings hasVerdicts />
      {hours.map((hour, index) => (
        // The index as key lets a change of day update the rows instead of remounting them.
        <Fragment key={index}>
          {hour === firstMixedHour && (
            <MixedNotice view={view} hour={hour} isFirstRow={index === 0} />
          )}
          <HourRow view={view} hour={hour} isCurrent={hour.time <= now} />
        </Fragment>
      ))}
    </Card>
  );
}

interface MixedNoticeProps {
  view: ForecastView;
  hour: ForecastHour;
  isFirstRow: boolean;
}

function MixedNotice({ view, hour, isFirstRow }: MixedNoticeProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const message = t(isFirstRow ? 'forecast.dayFromMixed' : 'forecast.filledFromMixed', {
    model: t(`models.${view.forecast.model}`),
    time: formatTime(hour.time, view.forecast.timeZone),
  });
  return (
    <View style={styles.mixedNotice}>
      <Banner tone="info" message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  title: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  showEarly: { alignItems: 'center' },
  mixedNotice: { padding: SPACING.sm },
});

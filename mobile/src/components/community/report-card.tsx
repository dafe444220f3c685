import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openForecast } from '@/components/forecast/open-forecast';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { WavesIcon } from '@/components/ui/sport-icon';
import { Touchable } from '@/components/ui/touchable';
import { WindDirection } from '@/components/ui/wind-direction';
import { WindPair } from '@/components/ui/wind-pair';
import { SPACING } from '@/constants/theme';
import { getHourAt } from '@/domain/forecast/forecast-days';
import type { CommunityReport } from '@/domain/reports/report-feed';
import { useSpotForecast } from '@/hooks/forecast/use-spot-states';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsNarrow } from '@/hooks/use-is-narrow';

import { CurrentMeter } from './current-meter';
import { FlagReportButton } from './flag-report-button';
import { ReportComment } from './report-comment';
import { ReportOrigin } from './report-origin';

export function ReportCard({ report, spot, distanceM, otherSpots }: CommunityReport) {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatter();
  const isNarrow = useIsNarrow();
  const forecast = useSpotForecast(spot);
  const serverTime = Date.parse(report.createdAt);
  const forecastWindKt = (forecast && getHourAt(forecast, serverTime)?.windKt) ?? null;

  return (
    <Card testID="report-card">
      <View style={[styles.row, styles.header]}>
        <Touchable label={spot.name} onPress={() => openForecast(spot.id)} style={styles.name}>
          <AppText variant="title">{spot.name}</AppText>
        </Touchable>
        <ReportOrigin report={report} distanceM={distanceM} />
      </View>
      <View style={styles.row}>
        <WindPair windKt={report.windKt} gustKt={report.gustKt} />
        <WindDirection dirDeg={report.dirDeg} />
        <View style={[styles.water, isNarrow && styles.narrowWater]}>
          <View style={styles.seaState}>
            <WavesIcon />
            <AppText variant="strong" isDense>
              {t(`community.seaStates.${report.seaState}`)}
            </AppText>
          </View>
          <CurrentMeter level={report.currentFeel} />
        </View>
      </View>
      <ReportComment report={report} />
      {otherSpots.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('community.alsoNear', { names: otherSpots.map(({ name }) => name).join(', ') })}
        </AppText>
      )}
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary" style={styles.forecast}>
          {forecastWindKt !== null &&
            t('community.forecastSaid', { wind: formatSpeed(forecastWindKt) })}
        </AppText>
        <FlagReportButton report={report} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  header: { justifyContent: 'space-between', rowGap: 0 },
  name: { flexShrink: 1, marginVertical: -SPACING.sm, paddingVertical: SPACING.sm },
  water: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    flexGrow: 1,
    flexBasis: 96,
    columnGap: SPACING.xl,
    rowGap: SPACING.xxs,
  },
  narrowWater: { flexBasis: '100%', justifyContent: 'space-between' },
  seaState: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  forecast: { flex: 1 },
});

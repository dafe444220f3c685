import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button, TextButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DividedList } from '@/components/ui/list';
import { Skeleton } from '@/components/ui/skeleton';
import { StaleDataBanner } from '@/components/ui/stale-data-banner';
import { WindDirection } from '@/components/ui/wind-direction';
import { WindPair } from '@/components/ui/wind-pair';
import { SPACING } from '@/constants/theme';
import { selectPreviewReports, type SpotReport } from '@/domain/reports/report-feed';
import type { Spot } from '@/domain/spot';
import { useRefreshReports, useReportFeed, useSpotReports } from '@/hooks/reports/use-report-feed';
import { useIsOnline } from '@/hooks/use-is-online';

import { FlagReportButton } from './flag-report-button';
import { openReportForm } from './open-report-form';
import { ReportComment } from './report-comment';
import { ReportOrigin } from './report-origin';
import { UnsentFlagBanner } from './unsent-flag-banner';

const SKELETON_BLOCKS = [{ height: 36 }];

/** The reports of one spot, on Forecast. */
export function RiderReportsCard({ spot }: { spot: Spot }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const spotReports = useSpotReports(spot);
  const { fetchedAt, hasRefreshFailed } = useReportFeed();
  const refreshReports = useRefreshReports();
  const rows = isExpanded ? spotReports : selectPreviewReports(spotReports);

  return (
    <Card title={t('community.card.title')}>
      {rows.length > 0 && (
        <StaleDataBanner
          fetchedAt={fetchedAt}
          hasRefreshFailed={hasRefreshFailed}
          onRetry={refreshReports}
        />
      )}
      <UnsentFlagBanner />
      {rows.length === 0 ? (
        <ReportsPlaceholder />
      ) : (
        <DividedList>
          {rows.map((item) => (
            <ReportRow key={item.report.id} {...item} />
          ))}
        </DividedList>
      )}
      {rows.length < spotReports.length && (
        <TextButton
          label={t('community.card.showAll', { count: spotReports.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Button
        variant="secondary"
        icon="megaphone-outline"
        label={t('community.card.action')}
        onPress={() => openReportForm(spot.id)}
      />
    </Card>
  );
}

function ReportsPlaceholder() {
  const { t } = useTranslation();
  const { fetchedAt, hasRefreshFailed } = useReportFeed();
  const isUnavailable = !useIsOnline() || hasRefreshFailed;
  if (fetchedAt === null && !isUnavailable) return <Skeleton blocks={SKELETON_BLOCKS} />;
  return (
    <AppText color="textSecondary">
      {t(isUnavailable ? 'community.unavailable.message' : 'community.card.empty')}
    </AppText>
  );
}

function ReportRow({ report, distanceM }: SpotReport) {
  const { t } = useTranslation();
  const seaState = t(`community.seaStates.${report.seaState}`);
  return (
    <View testID="report-row" style={styles.row}>
      <View style={styles.line}>
        <View style={styles.summary}>
          <AppText variant="strong">
            {t('community.summary', { seaState, level: report.currentFeel })}
          </AppText>
          <ReportOrigin report={report} distanceM={distanceM} />
        </View>
        <View style={[styles.line, styles.values]}>
          <View style={styles.line}>
            <WindDirection dirDeg={report.dirDeg} />
            <WindPair size="small" windKt={report.windKt} gustKt={report.gustKt} />
          </View>
          <FlagReportButton report={report} />
        </View>
      </View>
      <ReportComment report={report} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  // On one line the summary takes the free width. Once wrapped, the values fill their own line.
  summary: { flexGrow: 100, flexShrink: 1, flexBasis: 140 },
  values: { flexGrow: 1, justifyContent: 'space-between' },
});

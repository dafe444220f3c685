import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SectionTitle } from '@/components/ui/card';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/floating-button';
import { Screen, screenStyles } from '@/components/ui/screen';
import { StaleDataBanner } from '@/components/ui/stale-data-banner';
import { RADIUS, SPACING } from '@/constants/theme';
import { listCommunityReports } from '@/domain/reports/report-feed';
import { useReportFeed, useRefreshReports } from '@/hooks/reports/use-report-feed';
import { useColors } from '@/hooks/use-colors';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { useIsLive } from '@/stores/live-connection';
import { useReporter } from '@/stores/reporter';
import { useSpots } from '@/stores/spots';

import { CommunityPlaceholder } from './community-placeholder';
import { openReportForm } from './open-report-form';
import { ReportCard } from './report-card';
import { UnsentFlagBanner } from './unsent-flag-banner';

export function CommunityScreen() {
  const { t } = useTranslation();
  const spots = useSpots();
  const { reports, fetchedAt, hasRefreshFailed } = useReportFeed();
  const refreshReports = useRefreshReports();
  const ownReportIds = useReporter().ownReports.map(({ id }) => id);
  const refreshControlProps = useRefreshControl(refreshReports);
  const communityReports = listCommunityReports(reports, spots, ownReportIds);
  const hasFavourites = spots.some((spot) => spot.favourite);

  const header = (
    <View style={styles.header}>
      <StaleDataBanner
        fetchedAt={fetchedAt}
        hasRefreshFailed={hasRefreshFailed}
        onRetry={refreshReports}
      />
      <SectionTitle
        title={t(hasFavourites ? 'community.heading' : 'community.allSpotsHeading')}
        accessory={!hasRefreshFailed && <LiveIndicator />}
      />
    </View>
  );

  return (
    <Screen title={t('community.title')} headerRight={<BetaBadge />}>
      <UnsentFlagBanner style={styles.flagBanner} />
      <FlatList
        data={communityReports}
        keyExtractor={({ report }) => report.id}
        renderItem={({ item }) => <ReportCard {...item} />}
        initialNumToRender={5}
        windowSize={7}
        ListHeaderComponent={spots.length > 0 ? header : null}
        ListEmptyComponent={
          <CommunityPlaceholder hasSpots={spots.length > 0} hasFavourites={hasFavourites} />
        }
        refreshControl={<RefreshControl {...refreshControlProps} />}
        contentContainerStyle={[screenStyles.content, styles.content]}
      />
      {spots.length > 0 && (
        <FloatingButton
          label={t('community.report')}
          icon="megaphone-outline"
          showsLabel
          onPress={() => openReportForm()}
        />
      )}
    </Screen>
  );
}

function BetaBadge() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.muted }]}>
      <AppText variant="caption" color="textSecondary" isDense>
        {t('community.beta')}
      </AppText>
    </View>
  );
}

function LiveIndicator() {
  const { t } = useTranslation();
  const colors = useColors();
  const isLive = useIsLive();
  if (!isLive) return null;
  return (
    <View style={styles.live}>
      <View style={[styles.dot, { backgroundColor: colors.go }]} />
      <AppText variant="caption" color="textSecondary" isDense>
        {t('community.live')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  flagBanner: { marginHorizontal: SPACING.lg, marginTop: SPACING.md },
  header: { gap: SPACING.md },
  badge: {
    marginRight: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  live: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});

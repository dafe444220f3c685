import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import { useReportFeed } from '@/hooks/reports/use-report-feed';
import { useIsOnline } from '@/hooks/use-is-online';

const SKELETON_BLOCKS = Array.from({ length: 3 }, () => ({ height: 156, isCard: true }));

interface CommunityPlaceholderProps {
  hasSpots: boolean;
  hasFavourites: boolean;
}

/** Explains an empty Community list. */
export function CommunityPlaceholder({ hasSpots, hasFavourites }: CommunityPlaceholderProps) {
  const { t } = useTranslation();
  const { fetchedAt, hasRefreshFailed } = useReportFeed();
  const isOnline = useIsOnline();

  if (!hasSpots) {
    return (
      <EmptyState
        icon="people"
        title={t('community.noSpots.title')}
        message={t('community.noSpots.message')}
        action={{ label: t('spots.add'), onPress: () => router.push('/spot/new') }}
      />
    );
  }
  if (hasRefreshFailed || !isOnline) {
    return (
      <EmptyState
        icon="cloud-offline"
        title={t('community.unavailable.title')}
        message={t('community.unavailable.message')}
      />
    );
  }
  if (fetchedAt === null) return <Skeleton blocks={SKELETON_BLOCKS} />;
  return (
    <EmptyState
      icon="people"
      title={t('community.noReports.title')}
      message={t(`community.noReports.${hasFavourites ? 'message' : 'allSpotsMessage'}`)}
    />
  );
}

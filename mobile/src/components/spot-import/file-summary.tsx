import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import type { CandidateList } from '@/domain/imports/spot-candidates';
import { useAnnouncement } from '@/hooks/use-announcement';

/** Counts the file's places and what was left out, and says when they do not all fit. */
export function FileSummary({ list, fileName }: { list: CandidateList; fileName: string }) {
  const { t } = useTranslation();
  const { candidates, routeCount, skippedCount, capacity, order } = list;
  const summary = [
    t('spotImport.placeCount', { count: candidates.length, fileName }),
    routeCount > 0 && t('spotImport.routeCount', { count: routeCount }),
    skippedCount > 0 && t('spotImport.skippedCount', { count: skippedCount }),
  ]
    .filter(Boolean)
    .join(' ');
  useAnnouncement(summary);
  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {summary}
      </AppText>
      {candidates.length > capacity && (
        <Banner
          tone="info"
          message={`${t('spotImport.capacity', { count: capacity })} ${t(`spotImport.order.${order}`)}`}
        />
      )}
    </>
  );
}

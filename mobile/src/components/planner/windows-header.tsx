import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { InfoButton, SectionTitle } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/theme';
import { MAX_COMPARED_SPOT_COUNT } from '@/hooks/forecast/use-planner';
import type { PlannerRowState } from '@/queries/planner-rows';

import { NoWindowCard } from './no-window-card';

interface WindowsHeaderProps {
  title: string;
  rows: PlannerRowState[];
  hasWindows: boolean;
  onRetry: () => unknown;
}

/** Titles the list of windows, and says why it is incomplete or empty. */
export function WindowsHeader({ title, rows, hasWindows, onRetry }: WindowsHeaderProps) {
  const { t } = useTranslation();
  const countRows = (status: PlannerRowState['status']) =>
    rows.filter((row) => row.status === status).length;
  const loadingCount = countRows('loading');
  const missingCount = countRows('unavailable');
  const seaMissingCount = countRows('seaMissing');
  const info = t('planner.windows.info', { count: MAX_COMPARED_SPOT_COUNT });
  return (
    <View style={styles.header}>
      <SectionTitle title={title} accessory={<InfoButton title={title} info={info} />} />
      {missingCount > 0 && <Banner message={t('planner.missingSpots', { count: missingCount })} />}
      {seaMissingCount > 0 && (
        <Banner
          message={t('planner.seaMissing', { count: seaMissingCount })}
          action={{ label: t('actions.retry'), onPress: onRetry }}
        />
      )}
      {hasWindows && loadingCount > 0 && (
        <Banner tone="info" message={t('planner.loadingSpots', { count: loadingCount })} />
      )}
      {!hasWindows &&
        (loadingCount > 0 ? (
          <Skeleton blocks={[{ height: 104, isCard: true }]} />
        ) : (
          seaMissingCount === 0 && <NoWindowCard rows={rows} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});

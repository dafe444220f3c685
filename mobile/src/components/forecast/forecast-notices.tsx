import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpotNotices } from '@/components/spots/spot-notices';
import { Banner } from '@/components/ui/banner';
import { SPACING } from '@/constants/theme';

import { ForecastBanners } from './forecast-banners';
import { useModelData, type ForecastData } from './use-forecast-data';

/** What the rider must know before reading the forecast below. */
export function ForecastNotices({ data }: { data: ForecastData }) {
  const { t } = useTranslation();
  const { overview, result } = useModelData(data);
  if (!overview) return null;
  const { spot, forecast } = overview;
  const { timeZone, model } = forecast;
  return (
    <View style={styles.notices}>
      {/* The gap after this view is a top margin that exists only when there is a notice. */}
      <View />
      <ForecastBanners states={[result]} timeZone={timeZone} onRetry={result.refresh} />
      {forecast.modelStatus === 'notCovered' && (
        <Banner tone="info" message={t('forecast.notCovered', { model: t(`models.${model}`) })} />
      )}
      <SpotNotices result={result} />
      {spot.note !== '' && <Banner tone="info" icon="document-text-outline" message={spot.note} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});

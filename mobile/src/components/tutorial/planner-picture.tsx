import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfidenceLabel } from '@/components/planner/confidence-label';
import { AppText } from '@/components/ui/app-text';
import { LeadingPair } from '@/components/ui/leading-pair';
import { Divider } from '@/components/ui/list';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';

import { PictureCard } from './picture-card';
import { getPictureSpan, WeekCells } from './week-cells';

const BEST_SPAN = getPictureSpan(2, 13, 19);
const BEST_VALUES = { windKt: 21, gustKt: 26, surfHeightM: null, surfPeriodS: null };

export function PlannerPicture() {
  const { t } = useTranslation();
  const { formatDate, formatTimeSpan } = useFormatter();
  return (
    <PictureCard tiltDeg={-2}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <AppText variant="subtitle">{formatDate(BEST_SPAN.start, 'weekday', 'UTC')}</AppText>
          <AppText variant="value">{formatTimeSpan(BEST_SPAN, 'UTC')}</AppText>
        </View>
        <LeadingPair activity={undefined} values={BEST_VALUES} size="small" />
      </View>
      <ConfidenceLabel
        confidence="likely"
        details={[t('tutorial.pictures.beach'), t('gear.form.examples.kitesurf')]}
      />
      <Divider />
      <AppText variant="overline">{t('tutorial.pictures.beach')}</AppText>
      <WeekCells days={['no', 'marginal', [13, 19, 'likely'], [14, 17, 'likely'], 'no', 'no']} />
      <AppText variant="overline">{t('tutorial.pictures.lagoon')}</AppText>
      <WeekCells
        days={[[17, 20, 'likely'], 'no', 'marginal', 'no', 'marginal', [17, 21, 'uncertain']]}
      />
    </PictureCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
});

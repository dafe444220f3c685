import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PairedBars } from '@/components/charts/paired-bars';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ValueTile } from '@/components/ui/value-tile';
import { SPACING } from '@/constants/theme';
import type { Session } from '@/domain/sessions/session';

import { MEASURE_NAMES, useMeasures } from './use-measures';

export function ComparisonCard({ first, second }: { first: Session; second: Session }) {
  const { t } = useTranslation();
  const firstMeasures = useMeasures(first);
  const secondMeasures = useMeasures(second);
  return (
    <Card title={t('log.conditions.title')} info={t('log.conditions.info')}>
      {MEASURE_NAMES.map((name) => {
        const measure = t(`log.measures.${name}`);
        const left = firstMeasures[name];
        const right = secondMeasures[name];
        const label = t('log.compare.measure', {
          measure,
          first: left.description,
          second: right.description,
        });
        return (
          <View key={name} accessible role="img" aria-label={label} style={styles.row}>
            <View style={styles.value}>
              <ValueTile size="small" {...left.tile} />
            </View>
            <View style={styles.bars}>
              <AppText variant="caption" color="textSecondary" isCentered isDense>
                {measure}
              </AppText>
              <PairedBars values={[left.value, right.value]} />
            </View>
            <View style={[styles.value, styles.rightValue]}>
              <ValueTile size="small" {...right.tile} />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.xxs },
  value: { minWidth: 72, alignItems: 'flex-start' },
  rightValue: { alignItems: 'flex-end' },
  bars: { flex: 1, gap: SPACING.xs },
});

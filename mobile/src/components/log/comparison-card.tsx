import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PairedBars } from '@/components/charts/paired-bars';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ValueTile } from '@/components/ui/value-tile';
import { SPACING } from '@/constants/theme';
import { isLedBySwell } from '@/domain/activity';
import type { Session } from '@/domain/sessions/session';

import { ComparisonTextRows } from './comparison-text-rows';
import {
  SWELL_MEASURE_NAMES,
  TRACK_MEASURE_NAMES,
  useMeasures,
  WIND_MEASURE_NAMES,
  type MeasureName,
} from './use-measures';

interface SessionPair {
  first: Session;
  second: Session;
}

export function TrackComparisonCard(sessions: SessionPair) {
  const { t } = useTranslation();
  return (
    <Card title={t('log.track.title')}>
      <MeasureRows {...sessions} names={TRACK_MEASURE_NAMES} />
    </Card>
  );
}

export function ComparisonCard(sessions: SessionPair) {
  const { t } = useTranslation();
  const leadingNames = isLedBySwell(sessions.first.activity)
    ? [...SWELL_MEASURE_NAMES, ...WIND_MEASURE_NAMES]
    : [...WIND_MEASURE_NAMES, ...SWELL_MEASURE_NAMES];
  return (
    <Card title={t('log.conditions.title')} info={t('log.conditions.info')}>
      <MeasureRows {...sessions} names={[...leadingNames, 'tempC', 'duration']} />
      <ComparisonTextRows {...sessions} />
    </Card>
  );
}

function MeasureRows({ first, second, names }: SessionPair & { names: readonly MeasureName[] }) {
  const { t } = useTranslation();
  const firstMeasures = useMeasures(first);
  const secondMeasures = useMeasures(second);
  return names.map((name) => {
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
  });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.xxs },
  value: { minWidth: 72, alignItems: 'flex-start' },
  rightValue: { alignItems: 'flex-end' },
  bars: { flex: 1, gap: SPACING.xs },
});

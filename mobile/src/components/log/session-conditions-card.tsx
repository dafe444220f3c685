import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ValueTile } from '@/components/ui/value-tile';
import { SPACING } from '@/constants/theme';
import type { Session } from '@/domain/sessions/session';

import { MEASURE_NAMES, useMeasures } from './use-measures';

export function SessionConditionsCard({ session }: { session: Session }) {
  const { t } = useTranslation();
  const measures = useMeasures(session);
  return (
    <Card title={t('log.conditions.title')} info={t('log.conditions.info')}>
      <View style={styles.measures}>
        {MEASURE_NAMES.map((name) => {
          const label = t(`log.measures.${name}`);
          const { description, tile } = measures[name];
          return (
            <View
              key={name}
              accessible
              aria-label={`${label}, ${description}`}
              style={styles.measure}
            >
              <ValueTile {...tile} />
              <AppText variant="caption" color="textSecondary" isCentered isDense>
                {label}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  measures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginTop: SPACING.xs },
  measure: { flexGrow: 1, minWidth: '33%', alignItems: 'center', gap: SPACING.xs },
});

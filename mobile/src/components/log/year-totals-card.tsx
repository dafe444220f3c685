import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroCard, HeroText } from '@/components/ui/hero-card';
import { SPACING } from '@/constants/theme';
import type { Session } from '@/domain/sessions/session';
import { computeYearTotals, groupSessionsByMonth } from '@/domain/sessions/session-log';
import { HOUR_MS } from '@/domain/time';
import { useFormatter } from '@/hooks/use-formatter';
import { useQuarterHour } from '@/hooks/use-now';

export function YearTotalsCard({ sessions }: { sessions: Session[] }) {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity, formatSpeed } = useFormatter();
  const year = new Date(useQuarterHour()).getFullYear();
  const totals = computeYearTotals(groupSessionsByMonth(sessions), year);
  const hours = totals.durationMs / HOUR_MS;
  const figures = [
    [formatNumber(totals.sessionCount), t('log.totals.sessions', { count: totals.sessionCount })],
    [formatQuantity(hours, 'h', hours < 10 ? 1 : 0), t('log.totals.duration')],
    [formatSpeed(totals.windKt), t('log.totals.wind')],
  ];
  return (
    <HeroCard>
      <HeroText variant="overline" role="heading">
        {t('log.totals.title')}
      </HeroText>
      <View style={styles.figures}>
        {figures.map(([value, label]) => (
          <View key={label} accessible aria-label={`${value} ${label}`} style={styles.figure}>
            <HeroText variant="valueLarge" isDense>
              {value}
            </HeroText>
            <HeroText variant="caption" isDense>
              {label}
            </HeroText>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  figure: { flexGrow: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import type { Session } from '@/domain/sessions/session';
import { summarizeSession } from '@/domain/sessions/session-summary';
import { useFormatter } from '@/hooks/use-formatter';
import { capitalize } from '@/lib/capitalize';
import { MISSING_VALUE } from '@/lib/formatter';

import { useExtremumFormatter, useSessionTide } from './use-session-tide';

const ROW_NAMES = ['swellDirection', 'tide'] as const;

/** Returns the lines of each row, and none for a missing value. */
function useRowLines(session: Session): Record<(typeof ROW_NAMES)[number], string[]> {
  const { t } = useTranslation();
  const { formatDirection } = useFormatter();
  const formatExtremum = useExtremumFormatter();
  const tide = useSessionTide(session);
  const { swellDirDeg } = summarizeSession(session);
  return {
    swellDirection: swellDirDeg === null ? [] : [formatDirection(swellDirDeg)],
    tide:
      tide && tide !== 'failed'
        ? [capitalize(t(`log.tide.${tide.trend}`)), formatExtremum(tide, session) ?? []].flat()
        : [],
  };
}

/** The conditions that have no magnitude. A row that both sessions lack is omitted. */
export function ComparisonTextRows({ first, second }: { first: Session; second: Session }) {
  const { t } = useTranslation();
  const firstLines = useRowLines(first);
  const secondLines = useRowLines(second);
  return ROW_NAMES.map((name) => {
    const left = firstLines[name];
    const right = secondLines[name];
    if (left.length + right.length === 0) return null;
    const measure = t(`log.measures.${name}`);
    const label = t('log.compare.measure', {
      measure,
      first: left.join(', ') || t('levels.noData'),
      second: right.join(', ') || t('levels.noData'),
    });
    return (
      <View key={name} accessible role="img" aria-label={label} style={styles.row}>
        <Cell lines={left} textAlign="left" />
        <AppText variant="caption" color="textSecondary" isCentered isDense style={styles.name}>
          {measure}
        </AppText>
        <Cell lines={right} textAlign="right" />
      </View>
    );
  });
}

function Cell({ lines, textAlign }: { lines: string[]; textAlign: 'left' | 'right' }) {
  const [value = MISSING_VALUE, detail] = lines;
  return (
    <View style={styles.cell}>
      <AppText variant="strong" isDense style={{ textAlign }}>
        {value}
      </AppText>
      {detail && (
        <AppText variant="caption" color="textSecondary" isDense style={{ textAlign }}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xs },
  name: { flexShrink: 1, paddingTop: SPACING.xxs },
  cell: { flex: 1 },
});

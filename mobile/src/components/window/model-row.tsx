import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { LEVEL_COLORS } from '@/components/ui/verdict';
import { FONTS, RADIUS, SPACING } from '@/constants/theme';
import type { ForecastHour } from '@/domain/forecast/forecast';
import {
  getModelHour,
  listModelLevels,
  type ComparedModel,
} from '@/domain/planner/model-agreement';
import type { SpotWindow } from '@/domain/planner/planner';
import type { VerdictLevel } from '@/domain/verdict/verdict';
import { useColors } from '@/hooks/use-colors';
import { useDenseScale } from '@/hooks/use-dense-scale';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsOnline } from '@/hooks/use-is-online';
import type { ModelComparison } from '@/queries/model-comparison';

const NAME_WIDTH = 54;
const RANGE_WIDTH = 72;
/** Go is the only solid cell without a glyph. */
const GLYPHS: Record<VerdictLevel, string> = { go: '', marginal: '~', no: '×', noData: '–' };

interface ModelRowProps {
  model: ComparedModel;
  hours: ForecastHour[];
  spotWindow: SpotWindow;
  comparison: ModelComparison;
}

export function ModelRow({ model, hours, spotWindow, comparison }: ModelRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const { formatSpeedRange, formatShortTime } = useFormatter();
  const { activity, conditions, timeZone } = spotWindow;
  const { forecasts, statuses } = comparison;
  const name = t(`models.${model}`);
  const speedsKt = hours.flatMap(({ time }) => getModelHour(forecasts, model, time)?.windKt ?? []);

  if (speedsKt.length === 0) {
    const status = statuses[model] === 'ready' ? 'outOfReach' : statuses[model];
    const text = t(`windows.statuses.${status === 'failed' && !isOnline ? 'offline' : status}`);
    return (
      <View accessible role="img" aria-label={`${name}, ${text}`}>
        <ModelColumns name={name} hasRange={false}>
          <AppText variant="caption" color="textSecondary" isDense>
            {text}
          </AppText>
        </ModelColumns>
      </View>
    );
  }

  const levels = listModelLevels(forecasts, model, hours, activity, conditions);
  const range = formatSpeedRange(Math.min(...speedsKt), Math.max(...speedsKt));
  const levelChanges = levels.flatMap((level, index) =>
    level === levels[index - 1]
      ? []
      : t('windows.models.levelFrom', {
          level: t(`levels.${level}`),
          time: formatShortTime(hours[index]!.time, timeZone),
        }),
  );
  return (
    <View accessible role="img" aria-label={[name, range, ...levelChanges].join(', ')}>
      <ModelColumns name={name} range={range}>
        {levels.map((level, index) => (
          <View
            key={index}
            style={[styles.cell, { backgroundColor: colors[LEVEL_COLORS[level].fill] }]}
          >
            <AppText color={LEVEL_COLORS[level].text} allowFontScaling={false} style={styles.glyph}>
              {GLYPHS[level]}
            </AppText>
          </View>
        ))}
      </ModelColumns>
    </View>
  );
}

interface ModelColumnsProps {
  name?: string;
  range?: string;
  /** False gives the range's column to `children`. */
  hasRange?: boolean;
  children: ReactNode;
}

/** The three columns that the hour labels and the models' rows share. */
export function ModelColumns({ name, range, hasRange = true, children }: ModelColumnsProps) {
  const scale = useDenseScale();
  return (
    <View style={styles.row}>
      <AppText variant="captionStrong" isDense style={{ width: NAME_WIDTH * scale }}>
        {name}
      </AppText>
      <View style={styles.cells}>{children}</View>
      {hasRange && (
        <AppText
          variant="caption"
          color="textSecondary"
          isDense
          style={[styles.range, { width: RANGE_WIDTH * scale }]}
        >
          {range}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  cells: { flex: 1, flexDirection: 'row', gap: SPACING.xxs },
  cell: { flex: 1, height: 16, marginVertical: 1, borderRadius: RADIUS.sm },
  glyph: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 16, textAlign: 'center' },
  range: { textAlign: 'right' },
});

import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button, TextButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPACING } from '@/constants/theme';
import type { Position } from '@/domain/spot';
import { TIDE_STAGES, type SpotRules } from '@/domain/spot-rules';
import { hasTide, selectGauge } from '@/domain/tides/gauge';
import { createTideRule } from '@/domain/tides/tide-rule';
import { useShore } from '@/hooks/forecast/use-shore';
import { useRuntime } from '@/hooks/runtime-provider';
import { formatTideRule } from '@/lib/tide-text';
import { createGaugesQueryOptions } from '@/queries/tides';

import { TideSourceSheet } from './tide-source-sheet';
import { TideSpanEditor } from './tide-span-editor';
import { useTideSourceText } from './use-tide-source-text';

const STAGE_CHOICES = ['any', ...TIDE_STAGES] as const;

export type TideSettings = Pick<SpotRules, 'tideRule' | 'tideSource' | 'tideShiftMinutes'>;

interface TideRuleCardProps {
  /** Null until the rider has entered one. */
  position: Position | null;
  value: TideSettings;
  onChange: (value: TideSettings) => void;
}

/** Edits a spot's tide rule, gauge and shift. */
export function TideRuleCard({ position, value, onChange }: TideRuleCardProps) {
  const { t } = useTranslation();
  const shoreResult = useShore(position);
  const shore = typeof shoreResult === 'object' ? shoreResult : undefined;
  const { tideRule, tideSource, tideShiftMinutes } = value;
  const applyChanges = (changes: Partial<TideSettings>) =>
    onChange({ tideRule, tideSource, tideShiftMinutes, ...changes });

  function selectStage(stage: (typeof STAGE_CHOICES)[number]): void {
    if (stage === tideRule?.stage) return;
    applyChanges({ tideRule: stage === 'any' ? null : createTideRule(stage) });
  }

  if (shore?.isLake && tideSource === null) {
    return (
      <Card testID="tide-rule-card" title={t('tides.title')}>
        <AppText color="textSecondary">{t('tides.editor.lake')}</AppText>
        {tideRule && (
          <>
            <AppText>{t('tides.editor.lakeRule', { rule: formatTideRule(t, tideRule) })}</AppText>
            <Button
              variant="secondary"
              label={t('tides.editor.removeRule')}
              onPress={() => selectStage('any')}
            />
          </>
        )}
        <TideSourceRow position={position} isInland value={value} onChange={applyChanges} />
      </Card>
    );
  }

  return (
    <Card testID="tide-rule-card" title={t('tides.title')} info={t('tides.editor.info')}>
      <SegmentedControl
        label={t('tides.title')}
        options={STAGE_CHOICES.map((stage) => ({
          value: stage,
          label: t(`tides.stages.${stage}`),
        }))}
        value={tideRule?.stage ?? 'any'}
        onChange={selectStage}
      />
      <TideSpanEditor rule={tideRule} onChange={(rule) => applyChanges({ tideRule: rule })} />
      <TideSourceRow
        position={position}
        isInland={shore !== undefined && !hasTide(shore, null)}
        value={value}
        onChange={applyChanges}
      />
    </Card>
  );
}

interface TideSourceRowProps extends Omit<TideRuleCardProps, 'onChange'> {
  isInland: boolean;
  onChange: (changes: Partial<TideSettings>) => void;
}

function TideSourceRow({ position, isInland, value, onChange }: TideSourceRowProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useQuery(createGaugesQueryOptions(useRuntime(), position));
  const gauges = query.data;
  const gauge = selectGauge(gauges ?? [], value.tideSource);
  const sourceText = useTideSourceText(gauge, value.tideShiftMinutes);

  function getStatusText(): string {
    if (!position) return t('tides.editor.noPosition');
    if (!gauges) return t(query.isError ? 'tides.editor.failed' : 'tides.editor.loading');
    return isInland && value.tideSource === null ? t('tides.editor.inland') : sourceText;
  }

  return (
    <View style={styles.sourceRow}>
      <AppText variant="caption" color="textSecondary" style={styles.sourceText}>
        {getStatusText()}
      </AppText>
      {query.isError && (
        <TextButton label={t('actions.retry')} onPress={() => void query.refetch()} />
      )}
      {gauges && (
        <TextButton
          label={t('tides.editor.change')}
          accessibilityHint={t('tides.editor.changeSource')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {gauges && isSheetOpen && (
        <TideSourceSheet
          gauges={gauges}
          isInland={isInland}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sourceRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
  sourceText: { flex: 1, paddingVertical: SPACING.md },
});

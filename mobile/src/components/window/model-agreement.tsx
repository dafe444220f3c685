import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfidenceLabel } from '@/components/planner/confidence-label';
import { AppText } from '@/components/ui/app-text';
import { TextButton } from '@/components/ui/button';
import { SectionTitle } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import { COMPARED_MODELS } from '@/domain/planner/model-agreement';
import type { SpotWindow } from '@/domain/planner/planner';
import { useFormatter } from '@/hooks/use-formatter';
import { splitIntoChunks } from '@/lib/chunk';
import type { ModelComparison } from '@/queries/model-comparison';

import { ModelColumns, ModelRow } from './model-row';

/** More cells would be too narrow for their glyphs on the narrowest phone. */
const MAX_HOUR_COUNT = 18;
const MAX_HOUR_LABEL_COUNT = { '24h': 8, '12h': 4 };

interface ModelAgreementProps {
  spotWindow: SpotWindow;
  comparison: ModelComparison;
  onRetry: () => unknown;
}

/** The confidence of a window, and the verdict of each compared model hour by hour. */
export function ModelAgreement({ spotWindow, comparison, onRetry }: ModelAgreementProps) {
  const { t } = useTranslation();
  const { formatHour, units } = useFormatter();
  const { window, confidence, timeZone } = spotWindow;
  const hours = window.hours.slice(0, MAX_HOUR_COUNT);
  const hoursPerLabel = Math.ceil(hours.length / MAX_HOUR_LABEL_COUNT[units.clock]);
  const statuses = Object.values(comparison.statuses);

  return (
    <View style={styles.section}>
      <SectionTitle
        title={t('windows.models.title')}
        accessory={<ConfidenceLabel confidence={confidence} isProminent />}
      />
      <View aria-hidden>
        <ModelColumns>
          {splitIntoChunks(hours, hoursPerLabel).map((chunk) => (
            <AppText
              key={chunk[0]!.time}
              variant="micro"
              color="textSecondary"
              numberOfLines={1}
              isDense
              style={{ flex: chunk.length }}
            >
              {chunk.length === hoursPerLabel && formatHour(chunk[0]!.time, timeZone)}
            </AppText>
          ))}
        </ModelColumns>
      </View>
      {COMPARED_MODELS.map((model) => (
        <ModelRow key={model} {...{ model, hours, spotWindow, comparison }} />
      ))}
      {window.hours.length > hours.length && (
        <AppText variant="caption" color="textSecondary">
          {t('windows.models.firstHours', { count: hours.length })}
        </AppText>
      )}
      {(statuses.includes('failed') || statuses.includes('outdated')) && (
        <TextButton label={t('windows.models.retry')} onPress={() => void onRetry()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, marginBottom: SPACING.xs },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { DividedList, Divider, ListRow } from '@/components/ui/list';
import { Sheet } from '@/components/ui/sheet';
import { StepButton } from '@/components/ui/stepper';
import { SPACING } from '@/constants/theme';
import { MAX_TIDE_SHIFT_MINUTES, type SpotRules } from '@/domain/spot-rules';
import {
  MAX_GAUGE_DISTANCE_M,
  MODEL_TIDE_SOURCE,
  selectGauge,
  type NearbyGauge,
} from '@/domain/tides/gauge';
import { useFormatter } from '@/hooks/use-formatter';
import { formatTideShift } from '@/lib/tide-text';

const SHIFT_STEP_MINUTES = 15;

type TideSourceValue = Pick<SpotRules, 'tideSource' | 'tideShiftMinutes'>;

interface TideSourceSheetProps {
  gauges: NearbyGauge[];
  /** An inland spot has no tide until the rider picks a source. */
  isInland: boolean;
  value: TideSourceValue;
  onChange: (changes: Partial<TideSourceValue>) => void;
  onClose: () => void;
}

export function TideSourceSheet(props: TideSourceSheetProps) {
  const { gauges, isInland, value, onChange, onClose } = props;
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const shiftText = formatTideShift(t, value.tideShiftMinutes);
  const resolveSource = (tideSource: string | null) =>
    isInland && tideSource === null
      ? null
      : (selectGauge(gauges, tideSource)?.id ?? MODEL_TIDE_SOURCE);
  // The default is stored as null, so that it follows the spot's position.
  const getChoiceProps = (tideSource: string | null) => ({
    isSelected: tideSource === resolveSource(value.tideSource),
    onPress: () => onChange({ tideSource: tideSource === resolveSource(null) ? null : tideSource }),
  });

  function changeShift(deltaMinutes: number): void {
    const minutes = Math.max(value.tideShiftMinutes + deltaMinutes, -MAX_TIDE_SHIFT_MINUTES);
    onChange({ tideShiftMinutes: Math.min(minutes, MAX_TIDE_SHIFT_MINUTES) });
  }

  return (
    <Sheet
      title={t('tides.sheet.title')}
      footer={<Button variant="secondary" label={t('tides.sheet.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t('tides.sheet.title')}>
        <DividedList>
          {isInland && <ListRow title={t('tides.sheet.noTide')} {...getChoiceProps(null)} />}
          {gauges.map(({ id, name, distanceM }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={t(`tides.sheet.${distanceM > MAX_GAUGE_DISTANCE_M ? 'distant' : 'near'}`, {
                distance: formatDistance(distanceM),
              })}
              {...getChoiceProps(id)}
            />
          ))}
          <ListRow
            title={t('tides.sheet.model')}
            subtitle={t('tides.sheet.modelDetail')}
            {...getChoiceProps(MODEL_TIDE_SOURCE)}
          />
        </DividedList>
        <Divider />
      </View>
      <View style={styles.shiftRow}>
        <View style={styles.shiftText}>
          <AppText variant="rowTitle">{t('tides.sheet.shift')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('tides.sheet.shiftDetail')}
          </AppText>
        </View>
        <View style={styles.stepper}>
          <StepButton
            icon="remove"
            label={t('tides.sheet.earlier')}
            onStep={() => changeShift(-SHIFT_STEP_MINUTES)}
          />
          <AppText variant="value" isCentered isDense style={styles.shiftValue}>
            {shiftText}
          </AppText>
          <StepButton
            icon="add"
            label={t('tides.sheet.later')}
            onStep={() => changeShift(SHIFT_STEP_MINUTES)}
          />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shiftRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  shiftText: { flexGrow: 1, flexShrink: 1, flexBasis: 160, gap: SPACING.xxs },
  stepper: { flexDirection: 'row', marginLeft: 'auto', alignItems: 'center' },
  shiftValue: { minWidth: 64 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { StepButton } from '@/components/ui/stepper';
import { ALL_DAY, moveSpanBound, type FreeSpan } from '@/domain/planner/free-hours';
import { useFormatter } from '@/hooks/use-formatter';

const PRESETS = {
  allDay: ALL_DAY,
  someHours: { startHour: 17, endHour: 24 },
  never: { startHour: 0, endHour: 0 },
};
type PresetName = keyof typeof PRESETS;

function getPresetName({ startHour, endHour }: FreeSpan): PresetName {
  if (startHour === endHour) return 'never';
  return endHour - startHour === 24 ? 'allDay' : 'someHours';
}

interface FreeSpanSheetProps {
  title: string;
  span: FreeSpan;
  onChange: (span: FreeSpan) => void;
  onClose: () => void;
}

export function FreeSpanSheet({ title, span, onChange, onClose }: FreeSpanSheetProps) {
  const { t } = useTranslation();
  const { formatHourOfDay } = useFormatter();
  const presetName = getPresetName(span);
  return (
    <Sheet title={title} onClose={onClose}>
      <SegmentedControl
        label={title}
        options={(['allDay', 'someHours', 'never'] as const).map((value) => ({
          value,
          label: t(`week.span.${value}`),
        }))}
        value={presetName}
        onChange={(name) => name !== presetName && onChange(PRESETS[name])}
      />
      {presetName !== 'never' &&
        (['startHour', 'endHour'] as const).map((bound) => (
          <View key={bound} style={styles.row}>
            <AppText variant="rowTitle" style={styles.label}>
              {t(`week.${bound}.label`)}
            </AppText>
            <StepButton
              icon="remove"
              label={t(`week.${bound}.earlier`)}
              onStep={() => onChange(moveSpanBound(span, bound, span[bound] - 1))}
            />
            <AppText variant="valueLarge" aria-live="polite" isCentered isDense style={styles.time}>
              {span[bound] === 24 ? t('week.midnight') : formatHourOfDay(span[bound])}
            </AppText>
            <StepButton
              icon="add"
              label={t(`week.${bound}.later`)}
              onStep={() => onChange(moveSpanBound(span, bound, span[bound] + 1))}
            />
          </View>
        ))}
      <Button variant="secondary" label={t('week.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  time: { minWidth: 112 },
});

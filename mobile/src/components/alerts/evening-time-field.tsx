import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeControl } from '@/components/session-form/date-time-control';
import { AppText } from '@/components/ui/app-text';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

/** The picker edits an instant, so a time of day is placed on an arbitrary date in UTC. */
const REFERENCE_DATE = Date.UTC(2026, 0, 1);

interface EveningTimeFieldProps {
  /** Minutes after midnight. */
  minutes: number;
  onChange: (minutes: number) => void;
}

export function EveningTimeField({ minutes, onChange }: EveningTimeFieldProps) {
  const { t } = useTranslation();
  const label = t('alerts.evening.time');
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <DateTimeControl
        label={label}
        mode="time"
        value={REFERENCE_DATE + minutes * MINUTE_MS}
        timeZone="UTC"
        onChange={(time) => onChange(Math.floor((time % DAY_MS) / MINUTE_MS))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TARGET_SIZE },
  label: { flex: 1 },
});

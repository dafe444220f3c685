import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { CURRENT_FEELS } from '@/lib/forms/report-form';

export function CurrentMeter({ level }: { level: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t('community.currentLevel', { level })}
      style={styles.meter}
    >
      <AppText variant="caption" color="textSecondary" isDense style={styles.label}>
        {t('community.current')}
      </AppText>
      {CURRENT_FEELS.map((feel) => (
        <View
          key={feel}
          style={[styles.bar, { backgroundColor: feel <= level ? colors.brand : colors.muted }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  label: { marginRight: SPACING.xxs },
  bar: { width: 6, height: 10, borderRadius: 2, transform: [{ skewX: '-8deg' }] },
});

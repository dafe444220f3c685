import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface ImportProgressProps {
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

/** Fills a screen while a file is read. */
export function ImportProgress({ progress, onCancel }: ImportProgressProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const percent = Math.round(100 * progress);
  return (
    <View style={styles.container}>
      <AppText variant="headline" role="heading" isCentered>
        {t('imports.reading')}
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label={t('imports.reading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: colors.brandTint }]}
      >
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.brand }]} />
      </View>
      <Button variant="secondary" label={t('imports.stop')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
  track: { width: '100%', maxWidth: 320, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: 8 },
});

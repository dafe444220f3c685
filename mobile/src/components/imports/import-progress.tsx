import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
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
    <EmptyState
      icon="document-text"
      title={t('imports.reading')}
      message={t('imports.readingMessage')}
    >
      <View
        accessible
        role="progressbar"
        aria-label={t('imports.reading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: colors.border }]}
      >
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.brand }]} />
      </View>
      <Button variant="secondary" label={t('imports.stop')} onPress={onCancel} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  track: { marginBottom: SPACING.md, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: 8, minWidth: 8, borderRadius: RADIUS.pill },
});

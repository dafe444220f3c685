import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { DividedList } from '@/components/ui/list';
import { SPACING } from '@/constants/theme';
import { listNewRecords } from '@/domain/backup-merge';
import { RECORD_COLLECTION_NAMES } from '@/domain/personal-data';
import type { ImportMode, ImportPreview } from '@/hooks/data/use-data-import';

interface ImportPreviewTableProps {
  preview: ImportPreview;
  mode: ImportMode;
}

/** Compares the record counts on the phone with those that an import in `mode` takes from the file. */
export function ImportPreviewTable({ preview, mode }: ImportPreviewTableProps) {
  const { file, stored, merged } = preview;
  const isAdding = mode === 'add';
  const { t } = useTranslation();
  return (
    <DividedList>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        {(['onPhone', isAdding ? 'toAdd' : 'inFile'] as const).map((column) => (
          <AppText
            key={column}
            variant="caption"
            color="textSecondary"
            isDense
            style={styles.count}
          >
            {t(`data.import.${column}`)}
          </AppText>
        ))}
      </View>
      {RECORD_COLLECTION_NAMES.map((collection) => {
        const name = t(`data.import.collections.${collection}`);
        const isUnreadable = stored.unreadableNames.includes(collection);
        const storedCount = isUnreadable ? '?' : stored.data[collection].length;
        const fileCount = isAdding
          ? listNewRecords<{ id: string }>(stored.data[collection], merged[collection]).length
          : file.data[collection].length;
        return (
          <View
            key={collection}
            accessible
            aria-label={t(isAdding ? 'data.import.addRow' : 'data.import.row', {
              name,
              storedCount,
              fileCount,
            })}
            style={styles.row}
          >
            <AppText style={styles.name}>{name}</AppText>
            <AppText variant="title" color="textSecondary" isDense style={styles.count}>
              {storedCount}
            </AppText>
            <AppText variant="title" color="brand" isDense style={styles.count}>
              {fileCount}
            </AppText>
          </View>
        );
      })}
    </DividedList>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xs },
  name: { flex: 3 },
  count: { flex: 2, textAlign: 'center' },
});

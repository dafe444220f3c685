import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '@/constants/theme';
import { COLLECTIONS } from '@/stores/collections';
import { corruptionNoticeStore, dismissCorruptionNotice } from '@/stores/storage/corrupt-entries';
import { getStorageHandle } from '@/stores/storage/storage-handle';
import { setStorageProblem, storageProblemStore } from '@/stores/storage/storage-problems';

import { Banner } from './banner';

/** Tells the rider about data that could not be read or saved. */
export function StorageNotices() {
  const { t } = useTranslation();
  const problems = useStore(storageProblemStore);
  const notices = useStore(corruptionNoticeStore);
  return COLLECTIONS.map((collection) => {
    const { name } = collection;
    // A corruption notice stays in its store, and shows once the current problem is over.
    const problem = problems[name] ?? notices[name];
    if (!problem) return null;
    const dismiss = {
      label: t('actions.dismiss'),
      onPress: () =>
        problems[name]
          ? setStorageProblem(name, undefined)
          : void dismissCorruptionNotice(getStorageHandle().connection, name),
    };
    const label = t('actions.retry');
    const readActions = {
      action: { label, onPress: () => void collection.reload() },
      secondaryAction: dismiss,
    };
    const actions = {
      corrupt: { action: dismiss },
      recordCorrupt: { action: dismiss },
      readFailed: readActions,
      recordReadFailed: readActions,
      writeFailed: { action: { label, onPress: () => void collection.save() } },
    };
    const message = t(`storage.${problem}`, { collection: t(`storage.collections.${name}`) });
    return (
      <View key={name} style={styles.notice}>
        <Banner tone="error" message={message} {...actions[problem]} />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { COLLECTIONS } from '@/stores/collections';
import { setStorageProblem, useStorageProblems } from '@/stores/storage/storage-problems';

import { Banner } from './banner';

/** Tells the rider about data that could not be read or saved. */
export function StorageNotices() {
  const { t } = useTranslation();
  const problems = useStorageProblems();
  return COLLECTIONS.map((collection) => {
    const { name } = collection;
    const problem = problems[name];
    if (!problem) return null;
    const action =
      problem === 'writeFailed'
        ? { label: t('actions.retry'), onPress: () => void collection.save() }
        : { label: t('actions.dismiss'), onPress: () => setStorageProblem(name, undefined) };
    const message = t(`storage.${problem}`, { collection: t(`storage.collections.${name}`) });
    return (
      <View key={name} style={styles.notice}>
        <Banner tone="error" message={message} action={action} />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});

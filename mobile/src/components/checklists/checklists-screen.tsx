import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/floating-button';
import { Icon } from '@/components/ui/icon';
import { ListCard, ListRow } from '@/components/ui/list';
import { BackButton, Screen, ScreenScroll } from '@/components/ui/screen';
import { countDoneItems, type Checklist } from '@/domain/checklist';
import { useChecklists } from '@/stores/checklists';

export function ChecklistsScreen() {
  const { t } = useTranslation();
  const checklists = useChecklists();
  return (
    <Screen title={t('checklists.title')} headerLeft={<BackButton />}>
      {checklists.length === 0 ? (
        <EmptyState
          icon="checkbox"
          title={t('checklists.empty.title')}
          message={t('checklists.empty.message')}
        />
      ) : (
        <ScreenScroll contentContainerStyle={styles.content}>
          <ListCard>
            {checklists.map((checklist) => (
              <ChecklistRow key={checklist.id} checklist={checklist} />
            ))}
          </ListCard>
        </ScreenScroll>
      )}
      <FloatingButton label={t('checklists.add')} onPress={() => router.push('/checklist/new')} />
    </Screen>
  );
}

/** This screen stays mounted below an open checklist, so a toggle must re-render only one row. */
function ChecklistRow({ checklist: { id, name, items } }: { checklist: Checklist }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={<Icon name="checkbox-outline" color="brand" />}
      title={name}
      subtitle={t('checklists.progress', { done: countDoneItems(items), total: items.length })}
      onPress={() => router.push({ pathname: '/more/checklists/[id]', params: { id } })}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});

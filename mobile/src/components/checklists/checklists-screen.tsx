import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/floating-button';
import { ListCard } from '@/components/ui/list';
import { BackButton, Screen, ScreenScroll } from '@/components/ui/screen';
import { useChecklistIds } from '@/stores/checklists';

import { ChecklistRow } from './checklist-row';

export function ChecklistsScreen() {
  const { t } = useTranslation();
  const checklistIds = useChecklistIds();
  const addAction = { label: t('checklists.add'), onPress: () => router.push('/checklist/new') };
  return (
    <Screen title={t('checklists.title')} headerLeft={<BackButton />}>
      {checklistIds.length === 0 ? (
        <EmptyState
          icon="checkbox"
          title={t('checklists.empty.title')}
          message={t('checklists.empty.message')}
          action={addAction}
        />
      ) : (
        <>
          <ScreenScroll contentContainerStyle={styles.content}>
            <ListCard>
              {checklistIds.map((id) => (
                <ChecklistRow key={id} checklistId={id} onSelect={openChecklist} />
              ))}
            </ListCard>
          </ScreenScroll>
          <FloatingButton {...addAction} />
        </>
      )}
    </Screen>
  );
}

function openChecklist(id: string): void {
  router.push({ pathname: '/more/checklists/[id]', params: { id } });
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});

import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { IconButton } from '@/components/ui/button';
import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { BackButton, Screen, screenStyles } from '@/components/ui/screen';
import { goBack } from '@/lib/navigation';
import { useChecklistValue } from '@/stores/checklists';

import { ItemsCard } from './items-card';
import { ProgressCard } from './progress-card';

export function ChecklistScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const name = useChecklistValue(id, (checklist) => checklist.name);
  const [initialName] = useState(name);
  const title = name ?? initialName;
  const isDeleted = name === undefined && initialName !== undefined;
  const isFocused = useIsFocused();

  // The form that deletes the checklist returns here, and this screen then closes itself.
  useEffect(() => {
    if (isDeleted && isFocused) goBack();
  }, [isDeleted, isFocused]);

  if (title === undefined) return <NotFoundScreen />;
  return (
    <Screen
      title={title}
      hasNarrowSides
      headerLeft={<BackButton />}
      headerRight={
        <IconButton
          icon="create-outline"
          label={t('checklists.edit')}
          onPress={() => router.push({ pathname: '/checklist/[id]', params: { id } })}
        />
      }
    >
      {!isDeleted && (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={[screenStyles.content, styles.fill]}>
            <ProgressCard checklistId={id} />
            <ItemsCard checklistId={id} />
          </View>
        </KeyboardAvoidingView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

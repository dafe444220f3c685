import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openPlanner } from '@/components/planner/open-planner';
import { IconButton, TextButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Wordmark } from '@/components/ui/wordmark';
import { useRuntime } from '@/hooks/runtime-provider';
import { loadSpotStates } from '@/queries/spot-state';
import { useSetting } from '@/stores/settings';
import { useSpots } from '@/stores/spots';

import { SpotList } from './spot-list';
import { useTouchLock } from './use-touch-lock';

export function SpotsScreen() {
  const { t } = useTranslation();
  const spots = useSpots();
  const runtime = useRuntime();
  const model = useSetting('defaultModel');
  // A star moves the cards, so the second tap of a double tap would land on another spot.
  // An empty view over the list takes that tap.
  const isTouchLocked = useTouchLock(spots.filter(({ favourite }) => favourite).length);
  const addAction = { label: t('spots.add'), onPress: () => router.push('/spot/new') };

  return (
    <Screen
      title={<Wordmark />}
      headerLeft={
        <>
          <IconButton
            icon="calendar-outline"
            label={t('planner.open')}
            onPress={() => openPlanner()}
          />
          <IconButton
            icon="volume-high-outline"
            label={t('assistant.title')}
            onPress={() => router.push('/assistant')}
          />
        </>
      }
      headerRight={
        spots.length > 0 && <IconButton icon="add-circle" color="brand" size={32} {...addAction} />
      }
    >
      {spots.length === 0 ? (
        <EmptyState
          icon="location"
          title={t('spots.empty.title')}
          message={t('spots.empty.message')}
          action={{ icon: 'add', ...addAction }}
        >
          <View style={styles.importActions}>
            <TextButton
              label={t('spotImport.open')}
              onPress={() => router.navigate('/spot/import')}
            />
            <TextButton
              label={t('spotImport.restore')}
              onPress={() => router.navigate('/restore')}
            />
          </View>
        </EmptyState>
      ) : (
        <View style={styles.list}>
          <SpotList
            spots={spots}
            onRefresh={() => loadSpotStates(runtime, spots, model, 'manual')}
          />
          {isTouchLocked && <View collapsable={false} style={StyleSheet.absoluteFill} />}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  importActions: { alignItems: 'center' },
  list: { flex: 1 },
});

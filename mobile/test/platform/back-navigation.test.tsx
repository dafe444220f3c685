import '@/lib/i18n';

import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { usePendingConfirmation } from '@/stores/confirmation';

// The testing library imports this mock, which transpiles all of Reanimated. No route here animates.
jest.mock('react-native-reanimated/mock', () => ({ default: {} }));

function openForm({ hasChanges }: { hasChanges: boolean }): void {
  function Form() {
    useDiscardGuard(hasChanges);
    return null;
  }
  usePendingConfirmation.setState(null, true);
  renderRouter({ _layout: () => <Stack />, index: () => null, form: Form });
  act(() => router.push('/form'));
}

/** Presses Android's Back button. iOS has none, so the router goes back instead. */
async function navigateBack(): Promise<void> {
  await act(async () => {
    if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress');
    else router.back();
  });
}

test('Back closes an unedited form', async () => {
  openForm({ hasChanges: false });
  await navigateBack();
  expect(screen).toHavePathname('/');
});

test('Back asks before discarding an edit', async () => {
  openForm({ hasChanges: true });
  await navigateBack();
  expect(usePendingConfirmation.getState()).toMatchObject({ title: 'Discard your changes?' });
  expect(screen).toHavePathname('/form');
});

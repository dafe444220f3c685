import { act } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { advanceTime } from './render-app';

/** Call before rendering. Returns the function that changes the app state. */
export function mockAppState(): (state: AppStateStatus) => Promise<void> {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return async (state) => {
    act(() => listeners.forEach((listener) => listener(state)));
    await advanceTime(10);
  };
}

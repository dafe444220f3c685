import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { DEFAULT_DEV_STATE, DEV_STATE_KEY } from './dev-state';

export const devStore = createStore(
  persist(() => DEFAULT_DEV_STATE, {
    name: DEV_STATE_KEY,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

import { useStore } from 'zustand';

import type { Settings } from '@/domain/settings';

import { settingsCollection } from './collections';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(settingsCollection.store, (settings) => settings[name]);
}

export function updateSettings(changes: Partial<Settings>): void {
  void settingsCollection.update((settings) => ({ ...settings, ...changes }));
}

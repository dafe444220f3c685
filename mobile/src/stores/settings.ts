import { useStore } from 'zustand';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/settings';

import { Collection } from './storage/collection';

export const settingsCollection = new Collection<Settings>(
  'settings',
  { schema: settingsSchema, migrations: [] },
  DEFAULT_SETTINGS,
);

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(settingsCollection.store, (settings) => settings[name]);
}

export function updateSettings(changes: Partial<Settings>): void {
  void settingsCollection.update((settings) => ({ ...settings, ...changes }));
}

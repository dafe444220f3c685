import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getUnits, type Settings } from '@/domain/settings';
import type { Units } from '@/domain/units';

import { settingsCollection } from './collections';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(settingsCollection.store, (settings) => settings[name]);
}

export function useUnits(): Units {
  return useStore(settingsCollection.store, useShallow(getUnits));
}

export function updateSettings(changes: Partial<Settings>): void {
  void settingsCollection.update((settings) => ({ ...settings, ...changes }));
}

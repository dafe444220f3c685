import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AlertSettings } from '@/domain/alerts/alert';
import { getUnits, type Settings } from '@/domain/settings';
import type { Units } from '@/domain/units';

import { settingsCollection } from './collections';
import { getStorageHandle } from './storage/storage-handle';
import { DATA_KEY_PREFIX, listKeys } from './storage/storage-keys';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(settingsCollection.store, (settings) => settings[name]);
}

export function useUnits(): Units {
  return useStore(settingsCollection.store, useShallow(getUnits));
}

export function updateSettings(changes: Partial<Settings>): void {
  void settingsCollection.update((settings) => ({ ...settings, ...changes }));
}

export function updateAlertSettings(changes: Partial<AlertSettings>): void {
  void settingsCollection.update((settings) => ({
    ...settings,
    alerts: { ...settings.alerts, ...changes },
  }));
}

/**
 * Applies `changes` unless the phone has data, even data without settings. They are stored with
 * the first change of a setting, which accepting the disclaimer is. Never rejects.
 */
export async function applyFreshInstallSettings(changes: Partial<Settings>): Promise<void> {
  const { storage, logger } = getStorageHandle().connection;
  try {
    const dataKeys = await listKeys(storage, DATA_KEY_PREFIX);
    if (dataKeys.length === 0) settingsCollection.store.setState(changes);
  } catch (error) {
    logger.logError('Detect a fresh install', error);
  }
}

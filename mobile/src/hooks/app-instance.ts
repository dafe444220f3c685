import { getLocales } from 'expo-localization';

import { chooseLanguage, getUnits } from '@/domain/settings';
import { createFormatter, getDateOrder } from '@/lib/formatter';
import { i18n } from '@/lib/i18n';
import { createAlertRunner } from '@/queries/alerts/alert-runner';
import { createRuntime } from '@/queries/runtime';
import type { Services } from '@/services/services';
import { settingsCollection } from '@/stores/collections';
import { getPersistentCache, openStorage } from '@/stores/storage/storage-handle';

import { applyPhoneUnits } from './apply-phone-units';

/** Does the work of LocaleProvider, which a run without UI lacks. */
function applyLocale() {
  const settings = settingsCollection.getValue();
  const locales = getLocales();
  const languageCodes = locales.map(({ languageCode }) => languageCode);
  const language = chooseLanguage(settings.language, languageCodes);
  if (i18n.language !== language) void i18n.changeLanguage(language);
  const t = i18n.getFixedT(language);
  const dateOrder = getDateOrder(locales[0].regionCode);
  return { t, formatter: createFormatter(t, language, getUnits(settings), dateOrder) };
}

function createAppInstance(services: Services) {
  const { storage, logger, notifications, backgroundTask } = services;
  const runtime = createRuntime(services, getPersistentCache);
  let loading: Promise<void> | undefined;
  return {
    runtime,
    /** Opens the storage on the first call only. Never rejects. */
    loadData: () => (loading ??= openStorage(storage, logger).then(applyPhoneUnits)),
    runAlerts: createAlertRunner({ runtime, notifications, applyLocale }, backgroundTask),
  };
}

const instances = new WeakMap<Services, ReturnType<typeof createAppInstance>>();

/** Returns what the screens and the background task share. Either of them can start first. */
export function getAppInstance(services: Services) {
  const instance = instances.get(services) ?? createAppInstance(services);
  instances.set(services, instance);
  return instance;
}

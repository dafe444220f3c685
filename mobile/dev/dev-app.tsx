import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppRoot } from '@/app-root';
import { COLOR_SCHEMES } from '@/constants/theme';
import { defineAlertTask } from '@/hooks/alerts/define-alert-task';
import { ColorsContext } from '@/hooks/use-colors';
import { useIsDark } from '@/hooks/use-is-dark';

import { createDevServices, type DevServices } from './dev-services';
import { devStore } from './dev-store';
import { DevPanel } from './panel/dev-panel';
import { SampleDataStrip } from './panel/sample-data-strip';
import { getServiceUrls } from './service-urls';
import { persistNotificationsStandIn } from './stand-ins/alert-stand-ins';

export function DevApp() {
  const [services, setServices] = useState<DevServices | null>(null);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const isDark = useIsDark();

  // The dev state is rehydrated before the app sends its first request.
  useEffect(() => {
    void Promise.resolve(devStore.persist.rehydrate()).then(async () => {
      await persistNotificationsStandIn();
      const state = devStore.getState();
      const devServices = createDevServices(getServiceUrls(state));
      if (state.hasSampleReports) await devServices.loadSampleReports();
      defineAlertTask(devServices);
      setServices(devServices);
    });
  }, []);

  return (
    <SafeAreaProvider>
      <ColorsContext value={isDark ? COLOR_SCHEMES.dark : COLOR_SCHEMES.light}>
        <SampleDataStrip onPress={() => setIsPanelOpen(true)} />
        <View style={styles.app}>{services && <AppRoot services={services} />}</View>
        {services && isPanelOpen && (
          <DevPanel services={services} onClose={() => setIsPanelOpen(false)} />
        )}
      </ColorsContext>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });

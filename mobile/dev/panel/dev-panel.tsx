import { useState } from 'react';
import { Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Button, TextButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/list';
import { Screen, ScreenScroll, screenStyles } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';

import { setServiceMode } from '../call-service';
import type { DevServices } from '../dev-services';
import {
  DEFAULT_DEV_STATE,
  REMOTE_SERVICE_LABELS,
  SLOW_DELAY_MS,
  type DevState,
  type RemoteService,
  type ServiceMode,
} from '../dev-state';
import { devStore } from '../dev-store';
import { loadSampleData } from '../sample-data/load-sample-data';
import { loadSampleSessions } from '../sample-data/load-sample-sessions';
import { SAMPLE_SPOTS } from '../sample-data/sample-spots';
import { AlertsPanel } from './alerts-panel';
import { ChoiceRow } from './choice-row';

const MODE_OPTIONS: Record<string, ServiceMode> = {
  Normal: 'normal',
  [`Slow (${SLOW_DELAY_MS / 1000} s)`]: 'slow',
  Failing: 'failing',
  'Slow, 1 error': 'slowFailingOnce',
};

const WEATHER_OPTIONS: Record<string, DevState['constantWeather']> = {
  Off: null,
  '5 kt': { windKt: 5 },
  '20 kt': { windKt: 20 },
  '40 kt': { windKt: 40 },
  Thunder: { hasThunder: true },
};

const POSITION_OPTIONS: Record<string, DevState['position']> = {
  Device: null,
  ...Object.fromEntries(SAMPLE_SPOTS.map(({ name, lat, lon }) => [name, { lat, lon }])),
  Paris: { lat: 48.8566, lon: 2.3522 },
};

export function DevPanel({ services, onClose }: { services: DevServices; onClose: () => void }) {
  const insets = useSafeAreaInsets();
  const state = useStore(devStore);
  const [loadError, setLoadError] = useState<Error | null>(null);

  function loadAndClose(): void {
    // The reports load first, so that the first request for the new spots returns them.
    services
      .loadSampleReports()
      .finally(loadSampleData)
      .finally(loadSampleSessions)
      .then(onClose, setLoadError);
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Screen
        title="Dev panel"
        headerLeft={
          <TextButton
            label="Reset"
            onPress={() => devStore.setState(DEFAULT_DEV_STATE)}
            style={screenStyles.headerAction}
          />
        }
        headerRight={
          <TextButton label="Done" onPress={onClose} style={screenStyles.headerAction} />
        }
      >
        <ScreenScroll contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}>
          <Button label="Load sample data" icon="download-outline" onPress={loadAndClose} />
          {loadError && (
            <AppText role="alert">{`The sample reports were not posted. ${loadError.message}`}</AppText>
          )}
          <Card title="Network">
            <SwitchRow
              title="Go offline"
              value={state.isOffline}
              onChange={(isOffline) => devStore.setState({ isOffline })}
            />
            {(Object.keys(REMOTE_SERVICE_LABELS) as RemoteService[]).map((service) => (
              <ChoiceRow
                key={service}
                title={REMOTE_SERVICE_LABELS[service]}
                options={MODE_OPTIONS}
                value={state.serviceModes[service] ?? 'normal'}
                onChange={(mode) => setServiceMode(service, mode)}
              />
            ))}
            <ChoiceRow
              title="Constant weather"
              options={WEATHER_OPTIONS}
              value={state.constantWeather}
              onChange={(constantWeather) => devStore.setState({ constantWeather })}
            />
            <AppText variant="caption" color="textSecondary">
              Changes apply to the next request: a refresh, another model or a new spot.
            </AppText>
          </Card>
          <AlertsPanel onClose={onClose} />
          <Card title="Bundled data">
            <SwitchRow
              title="Unreadable shoreline and gauges"
              value={state.isBundledDataUnreadable}
              onChange={(isBundledDataUnreadable) => devStore.setState({ isBundledDataUnreadable })}
            />
          </Card>
          <Card title="Location">
            <SwitchRow
              title="Deny location"
              value={state.isLocationDenied}
              onChange={(isLocationDenied) => devStore.setState({ isLocationDenied })}
            />
            <ChoiceRow
              title="Position"
              options={POSITION_OPTIONS}
              value={state.position}
              onChange={(position) => devStore.setState({ position })}
            />
          </Card>
        </ScreenScroll>
      </Screen>
    </Modal>
  );
}

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { ServicesContext, type Services } from '@/services/services';

const routes = require.context('./app', true, /\.tsx$/);

void preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}

import { createBrowserConfig } from './e2e/support/browser-config';
import { getReplayServerUrl } from './e2e/support/replay-server';

export default createBrowserConfig({
  suiteName: 'captures',
  defaultPort: 4174,
  publicSettings: {
    EXPO_PUBLIC_FORECAST_API_URL: getReplayServerUrl(),
    EXPO_PUBLIC_MARINE_API_URL: getReplayServerUrl(),
  },
});

import { createBrowserConfig } from './e2e/support/browser-config';

export default createBrowserConfig({ suiteName: 'app', defaultPort: 4173 });

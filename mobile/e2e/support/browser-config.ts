import path from 'node:path';

import { defineConfig } from '@playwright/test';
import which from 'which';

const MOBILE_DIRECTORY = path.resolve(__dirname, '../..');
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const EXPORT_TIMEOUT_MS = 600_000;

interface SuiteOptions {
  /** The suite's directory under e2e/. */
  suiteName: string;
  defaultPort: number;
  /** The only EXPO_PUBLIC_ values that the export receives. */
  publicSettings?: Record<string, string>;
}

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}

/** Blanks the inherited EXPO_PUBLIC_ values, so that no suite reaches a live service. */
function getExportEnvironment(publicSettings: Record<string, string>): Record<string, string> {
  const inheritedNames = Object.keys(process.env).filter((name) => name.startsWith('EXPO_PUBLIC_'));
  return {
    ...Object.fromEntries(inheritedNames.map((name) => [name, ''])),
    ...publicSettings,
    EXPO_NO_DOTENV: '1',
  };
}

/** Configures a suite against a minified web export of the dev entry, or against E2E_BASE_URL. */
export function createBrowserConfig({ suiteName, defaultPort, publicSettings = {} }: SuiteOptions) {
  const port = Number(process.env.E2E_PORT ?? defaultPort);
  const outputDirectory = path.resolve(
    process.env.E2E_OUTPUT_DIRECTORY ?? path.join(MOBILE_DIRECTORY, 'test-results', suiteName),
  );
  const exportDirectory = path.join(outputDirectory, 'export');
  const exportServer = {
    command:
      `npx expo export --platform web --output-dir "${exportDirectory}" && ` +
      `npx sirv "${exportDirectory}" --single --quiet --host 127.0.0.1 --port ${port}`,
    cwd: path.join(MOBILE_DIRECTORY, 'dev'),
    env: getExportEnvironment(publicSettings),
    url: `http://127.0.0.1:${port}`,
    timeout: EXPORT_TIMEOUT_MS,
  };

  return defineConfig({
    testDir: path.join(MOBILE_DIRECTORY, 'e2e', suiteName),
    outputDir: path.join(outputDirectory, 'artifacts'),
    fullyParallel: true,
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 90_000,
    expect: { timeout: 15_000 },
    webServer: process.env.E2E_BASE_URL ? undefined : exportServer,
    use: {
      baseURL: process.env.E2E_BASE_URL ?? exportServer.url,
      launchOptions: { executablePath: findChromium() },
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      timezoneId: 'Europe/Paris',
      actionTimeout: 15_000,
      screenshot: 'only-on-failure',
    },
  });
}

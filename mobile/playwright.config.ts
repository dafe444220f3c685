import path from 'node:path';

import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const SUITE_NAMES = ['app', 'reports', 'captures'];
const SCENE_SUITE_NAMES = ['audit', 'screenshots'];
/** Without a GPU, Chromium's emulation of one costs more than software compositing. */
const CHROMIUM_ARGUMENTS = ['--disable-gpu'];
/**
 * The address bar's popups cost over 1 s of CPU time per test. The argument replaces Playwright's
 * list of disabled features, of which the scenes need only PaintHolding, which drops early input.
 */
const SCENE_CHROMIUM_ARGUMENT =
  '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,PaintHolding';
/** The same as metro.config.js sets for a release build. */
const TREE_SHAKING_ENVIRONMENT = {
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  EXPO_UNSTABLE_TREE_SHAKING: '1',
};

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}

/** Blanks the EXPO_PUBLIC_ values, which an export inlines and Metro's cache then retains. */
function getExportEnvironment(): Record<string, string> {
  const names = Object.keys(process.env).filter((name) => name.startsWith('EXPO_PUBLIC_'));
  return { ...Object.fromEntries(names.map((name) => [name, ''])), EXPO_NO_DOTENV: '1' };
}

const port = Number(process.env.E2E_PORT ?? 4173);
const outputDirectory = path.resolve(
  process.env.E2E_OUTPUT_DIRECTORY ?? path.join(__dirname, 'test-results'),
);
const exportDirectory = path.join(outputDirectory, 'export');

/** One minified web export serves every suite. Tests set service addresses in the dev state. */
const exportServer = {
  name: 'Export',
  command:
    `npx expo export --platform web --output-dir "${exportDirectory}" && ` +
    `npx sirv "${exportDirectory}" --single --quiet --host 127.0.0.1 --port ${port}`,
  cwd: path.join(__dirname, 'dev'),
  env: { ...getExportEnvironment(), ...TREE_SHAKING_ENVIRONMENT },
  url: `http://127.0.0.1:${port}`,
  timeout: 600_000,
};

const reportsServer = {
  name: 'Server',
  command: 'poetry run python -m dev.temporary_server',
  cwd: path.join(__dirname, '../server'),
  // Playwright stores the named group in the environment variable E2E_REPORTS_API_URL.
  wait: { stdout: /Listening on (?<e2e_reports_api_url>\S+)/ },
  // The default, SIGKILL, would leave the temporary database behind.
  gracefulShutdown: { signal: 'SIGTERM' as const, timeout: 10_000 },
};

const launchOptions = { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS };
const sceneLaunchOptions = {
  ...launchOptions,
  args: [...CHROMIUM_ARGUMENTS, SCENE_CHROMIUM_ARGUMENT],
};

function createProject(name: string) {
  const use = SCENE_SUITE_NAMES.includes(name) ? { launchOptions: sceneLaunchOptions } : {};
  // The replay server applies one client's request limit, which two pages together can exceed.
  const workers = name === 'captures' ? 1 : undefined;
  return { name, testDir: path.join(__dirname, 'e2e', name), use, workers };
}

export default defineConfig({
  projects: [...SUITE_NAMES, ...SCENE_SUITE_NAMES].map(createProject),
  outputDir: path.join(outputDirectory, 'artifacts'),
  tsconfig: path.join(__dirname, 'e2e/tsconfig.playwright.json'),
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  webServer: process.env.E2E_BASE_URL ? [reportsServer] : [reportsServer, exportServer],
  use: {
    baseURL: process.env.E2E_BASE_URL ?? exportServer.url,
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});

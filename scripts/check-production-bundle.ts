/**
 * Checks the modules, fonts, data assets and size of each platform's production bundle.
 * Usage: check-production-bundle.ts <directory with an `expo export --source-maps` per platform>
 */
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const NON_PRODUCTION_PATH = /(^|\/)(dev|e2e|test)\/|\.test\.tsx?$/;
const THEME_PATH = path.join(__dirname, '../mobile/src/constants/theme.ts');
/** The app's icons, and the font that expo-router imports on Android for its native tabs. */
const ICON_FONT_NAMES = ['Ionicons', 'MaterialSymbols_400Regular'];
/** Modules that run for their side effects. Without one, a release build fails at launch. */
const INITIALIZER_PATHS = [
  'expo-asset/build/Asset.fx.js',
  'expo/src/Expo.fx.tsx',
  'expo/src/winter/runtime.native.ts',
  'react-native-gesture-handler/src/init.ts',
  'react-native-reanimated/src/initializers.ts',
  'react-native-reanimated/src/layoutReanimation/animationsManager.ts',
  'react-native-worklets/src/featureFlags/featureFlags.native.ts',
  'react-native-worklets/src/initializers/initializers.native.ts',
  'react-native-worklets/src/memory/serializable.native.ts',
  'react-native-worklets/src/runtimeKind.ts',
  'react-native/Libraries/Core/InitializeCore.js',
  'src/lib/plural-rules.ts',
];
const UNUSED_ZOD_LOCALE_PATH = /\/zod\/v4\/locales\/(?!en\.js$)/;
const MAX_BYTECODE_MB = 5.5;
const DATA_DIRECTORY = path.join(__dirname, '../mobile/assets/data');
const DATA_FILE_NAMES = ['shoreline.db', 'tide-gauges.db'];
const MAX_DATA_MB = 14;

interface ExportMetadata {
  fileMetadata: Record<string, { assets: { path: string }[] }>;
}

function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.join(directory, fileName));
}

function readModulePaths(bundleDirectory: string): string[] {
  return listFiles(bundleDirectory, '.map').flatMap(
    (mapPath) => (JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] }).sources,
  );
}

function checkProjectModules(platform: string, modulePaths: string[]): void {
  const projectPaths = modulePaths.filter((modulePath) => !modulePath.includes('node_modules/'));
  assert(
    projectPaths.includes('/mobile/index.tsx'),
    `The ${platform} source map does not list /mobile/index.tsx.`,
  );
  const forbiddenPaths = projectPaths.filter((modulePath) => NON_PRODUCTION_PATH.test(modulePath));
  assert(
    forbiddenPaths.length === 0,
    `The ${platform} bundle contains non-production modules: ${forbiddenPaths.join(', ')}`,
  );
  console.log(`${platform}: ${projectPaths.length} project modules, all production code.`);
}

function checkInitializers(platform: string, modulePaths: string[]): void {
  const missingPaths = INITIALIZER_PATHS.filter(
    (initializerPath) => !modulePaths.some((modulePath) => modulePath.endsWith(initializerPath)),
  );
  assert(
    missingPaths.length === 0,
    `The ${platform} bundle lacks initializer modules: ${missingPaths.join(', ')}`,
  );
}

function checkZodLocales(platform: string, modulePaths: string[]): void {
  const localeCount = modulePaths.filter((modulePath) =>
    UNUSED_ZOD_LOCALE_PATH.test(modulePath),
  ).length;
  assert(
    localeCount === 0,
    `The ${platform} bundle has ${localeCount} unused zod locale modules. See docs/performance.md.`,
  );
}

function checkFonts(platform: string, modulePaths: string[]): void {
  const themeSource = readFileSync(THEME_PATH, 'utf8');
  const fontNames = modulePaths
    .filter((modulePath) => /\.[ot]tf$/.test(modulePath))
    .map((modulePath) => path.parse(modulePath).name);
  const unusedNames = fontNames.filter(
    (name) => !ICON_FONT_NAMES.includes(name) && !themeSource.includes(`'${name}'`),
  );
  assert(
    unusedNames.length === 0,
    `The ${platform} bundle contains fonts that the theme does not use: ${unusedNames.join(', ')}`,
  );
  console.log(`${platform}: ${fontNames.length} font files: ${fontNames.join(', ')}.`);
}

/** An export with `--no-bytecode` has no file to check. */
function checkBytecodeSize(platform: string, bundleDirectory: string): void {
  for (const bytecodePath of listFiles(bundleDirectory, '.hbc')) {
    const sizeMb = statSync(bytecodePath).size / 1e6;
    const summary = `${platform}: ${sizeMb.toFixed(2)} MB of bytecode`;
    assert(sizeMb <= MAX_BYTECODE_MB, `${summary} exceeds the limit of ${MAX_BYTECODE_MB} MB.`);
    console.log(`${summary}, of at most ${MAX_BYTECODE_MB} MB.`);
  }
}

/** An export names each asset by the MD5 hash of its content. */
function checkDataAssets(platform: string, exportDirectory: string): void {
  const metadataText = readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8');
  const assets = (JSON.parse(metadataText) as ExportMetadata).fileMetadata[platform]?.assets ?? [];
  let sizeMb = 0;
  for (const fileName of DATA_FILE_NAMES) {
    const content = readFileSync(path.join(DATA_DIRECTORY, fileName));
    const hash = createHash('md5').update(content).digest('hex');
    assert(
      content.length > 0 && assets.some((asset) => path.basename(asset.path) === hash),
      `${fileName} is empty or is not an asset of the ${platform} export.`,
    );
    sizeMb += content.length / 1e6;
  }
  const summary = `${platform}: ${sizeMb.toFixed(2)} MB of data assets`;
  assert(sizeMb <= MAX_DATA_MB, `${summary} exceed the limit of ${MAX_DATA_MB} MB.`);
  console.log(`${summary}, of at most ${MAX_DATA_MB} MB.`);
}

const outputDirectory = process.argv[2];
assert(outputDirectory, 'Usage: check-production-bundle.ts <output directory>');

for (const platform of ['ios', 'android']) {
  const exportDirectory = path.join(outputDirectory, platform);
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const modulePaths = readModulePaths(bundleDirectory);
  checkProjectModules(platform, modulePaths);
  checkInitializers(platform, modulePaths);
  checkZodLocales(platform, modulePaths);
  checkFonts(platform, modulePaths);
  checkDataAssets(platform, exportDirectory);
  checkBytecodeSize(platform, bundleDirectory);
}

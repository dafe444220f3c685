import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  CodeGenerator,
  withAppBuildGradle,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const GRADLE_SETTINGS = '    hermesFlags = ["-O", "-output-source-map", "-fstrip-function-names"]';
/** Without SOURCEMAP_FILE, the compiler embeds its line tables in the bytecode. */
const XCODE_SETTINGS = [
  'export HERMES_CLI_PATH="$PODS_ROOT/../../hermes/build/bin/hermesc"',
  'export SOURCEMAP_FILE="$PODS_ROOT/../main.jsbundle.map"',
].join('\n');

/** Inserts `settings` after the line that matches `anchor`, replacing an earlier insertion. */
function insertSettings(src: string, anchor: RegExp, settings: string, comment: string): string {
  const options = { src, anchor, newSrc: settings, comment, offset: 1, tag: 'stripped-bytecode' };
  return CodeGenerator.mergeContents(options).contents;
}

const withGradleSettings: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (gradleConfig) => {
    const { modResults } = gradleConfig;
    modResults.contents = insertSettings(modResults.contents, /^react \{/, GRADLE_SETTINGS, '//');
    return gradleConfig;
  });

const withXcodeSettings: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (xcodeConfig) => {
      const filePath = path.join(xcodeConfig.modRequest.platformProjectRoot, '.xcode.env');
      const contents = await readFile(filePath, 'utf8');
      await writeFile(
        filePath,
        insertSettings(contents, /^export NODE_BINARY=/, XCODE_SETTINGS, '#'),
      );
      return xcodeConfig;
    },
  ]);

/** Keeps function names and line tables in the release builds' source maps, out of the bytecode. */
const withStrippedBytecode: ConfigPlugin = (config) =>
  withXcodeSettings(withGradleSettings(config));

export default withStrippedBytecode;

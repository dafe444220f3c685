/**
 * Fails if a bundle contains a module from mobile/dev, mobile/e2e or mobile/test, or a test file.
 * Usage: check-production-bundle.ts <output directory of `expo export --source-maps`>
 */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const NON_PRODUCTION_PATH = /(^|\/)(dev|e2e|test)\/|\.test\.tsx?$/;

function readProjectModulePaths(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources)
    .filter((modulePath) => !modulePath.includes('node_modules/'));
}

const outputDirectory = process.argv[2];
assert(outputDirectory, 'Usage: check-production-bundle.ts <output directory>');

for (const platform of ['ios', 'android']) {
  const modulePaths = readProjectModulePaths(
    path.join(outputDirectory, '_expo/static/js', platform),
  );
  assert(
    modulePaths.includes('/mobile/index.tsx'),
    `The ${platform} source map does not list /mobile/index.tsx.`,
  );
  const forbiddenPaths = modulePaths.filter((modulePath) => NON_PRODUCTION_PATH.test(modulePath));
  assert(
    forbiddenPaths.length === 0,
    `The ${platform} bundle contains non-production modules: ${forbiddenPaths.join(', ')}`,
  );
  console.log(`${platform}: ${modulePaths.length} project modules, all production code.`);
}

import path from 'node:path';

import { transformSync } from '@babel/core';

import babelConfig from '../../babel.config';
import exposeUnusedExports from '../../babel/expose-unused-exports';

function transformCode(code: string) {
  return transformSync(code, { configFile: false, plugins: [exposeUnusedExports] })?.code?.replace(
    /\s+/g,
    ' ',
  );
}

test('converts property reads of a namespace to named imports', () => {
  expect(transformCode("import * as z from 'zod'; z.enum(z.iso.date, z.enum);")).toBe(
    "import { enum as _enum, iso as _iso } from 'zod'; _enum(_iso.date, _enum);",
  );
});

test.each(['read(z);', 'z[key];'])('keeps a namespace that is used as in %s', (statement) => {
  const code = `import * as z from 'zod'; z.string(); ${statement}`;
  expect(transformCode(code)).toBe(code);
});

test('keeps a parameter that shadows the namespace', () => {
  expect(transformCode("import * as z from 'zod'; z.int(z => z.value);")).toBe(
    "import { int as _int } from 'zod'; _int(z => z.value);",
  );
});

test('keeps the exported name of a binding that it renames', () => {
  expect(transformCode('const radius = 1; read({ radius }); export { radius };')).toBe(
    'const _radius = 1; read({ radius: _radius }); export { _radius as radius };',
  );
});

test('converts the default export of a namespace to an export specifier', () => {
  expect(transformCode("import * as z from 'zod'; export { z }; export default z;")).toBe(
    "import * as _z from 'zod'; export { _z as z }; export { _z as default };",
  );
});

test.each([
  ['mobile/src/lib/chunk.ts', true],
  ['node_modules/zod/index.js', true],
  ['mobile/node_modules/zod/index.js', true],
  ['mobile/dev/index.tsx', false],
  ['node_modules/react/index.js', false],
  ['node_modules/other/mobile/src/index.js', false],
  ['/mobile/src/shorecall/node_modules/react/index.js', false],
])('the override for %s matches: %s', (filePath, expected) => {
  const absolutePath = path.resolve(__dirname, '../../..', filePath);
  expect(babelConfig.overrides[0]!.test(absolutePath)).toBe(expected);
});

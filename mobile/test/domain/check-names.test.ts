import path from 'node:path';

import ts from 'typescript';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');
const TABLE_FILES = [
  'domain/verdict/check-names.ts',
  'domain/verdict/checks.ts',
  'lib/verdict/check-texts.ts',
  'locales/en/verdict.ts',
  'locales/en/planner.ts',
];

test('a new check fails the type check in every table over the checks', () => {
  const options = {
    strict: true,
    moduleResolution: ts.ModuleResolutionKind.Bundler,
    module: ts.ModuleKind.ESNext,
    lib: ['lib.esnext.d.ts'],
    types: [],
    paths: { '@/*': [`${SOURCE_DIRECTORY}/*`] },
  };
  const host = ts.createCompilerHost(options);
  host.readFile = (fileName) =>
    ts.sys.readFile(fileName)?.replace('const CHECK_NAMES = [', "$&'newCheck',");
  const fileNames = TABLE_FILES.map((file) => path.join(SOURCE_DIRECTORY, file));
  const program = ts.createProgram(fileNames, options, host);

  const failingFiles = TABLE_FILES.filter((_, index) =>
    program
      .getSemanticDiagnostics(program.getSourceFile(fileNames[index]!))
      .some(({ messageText }) =>
        /'newCheck'/.test(ts.flattenDiagnosticMessageText(messageText, '')),
      ),
  );
  expect(failingFiles).toEqual(TABLE_FILES);
});

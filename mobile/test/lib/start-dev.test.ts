const mockSpawn = jest.fn(() => ({ on: jest.fn() }));

jest.mock('node:child_process', () => ({ spawn: mockSpawn }));
// Without server/.venv and mobile/.env, the script starts only Expo.
jest.mock('node:fs', () => ({ existsSync: () => false }));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a development build by default', [], ['--dev-client']],
  ['Expo Go with --go', ['--go'], ['--go']],
])('npm run dev opens %s', async (_, options, expectedOptions) => {
  jest.spyOn(console, 'log').mockImplementation();
  jest.spyOn(process, 'on').mockImplementation();
  jest.replaceProperty(process, 'argv', ['node', 'start-dev.ts', ...options]);

  jest.isolateModules(() => jest.requireActual('../../../scripts/start-dev'));
  await new Promise((resolve) => setImmediate(resolve));

  expect(mockSpawn).toHaveBeenLastCalledWith(
    process.execPath,
    [expect.stringContaining('expo'), 'start', ...expectedOptions],
    expect.anything(),
  );
});

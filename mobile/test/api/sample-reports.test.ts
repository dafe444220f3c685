import { loadSampleReports } from '../../dev/sample-data/load-sample-reports';

const LOCAL_SERVER_URL = 'http://dev-host.invalid:8000';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'device-tag' }));
jest.mock('../../dev/service-urls', () => ({ getLocalServerUrl: () => LOCAL_SERVER_URL }));

function createMockApi() {
  return {
    listReports: async () => [],
    postReport: jest.fn(),
    flagReport: jest.fn(),
    subscribeToReports: jest.fn(),
  };
}

test('sample reports are posted to the local server', async () => {
  const api = createMockApi();
  await loadSampleReports(api, LOCAL_SERVER_URL);
  expect(api.postReport).toHaveBeenCalledTimes(5);
});

test('sample reports are not posted to a configured server', async () => {
  const api = createMockApi();
  await expect(loadSampleReports(api, 'https://reports.invalid')).rejects.toThrow(
    'https://reports.invalid is not the server that npm run dev started.',
  );
  expect(api.postReport).not.toHaveBeenCalled();
});

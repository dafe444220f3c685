import { Asset } from 'expo-asset';
import { File, FileMode, Paths } from 'expo-file-system';

import { getBundledAsset } from '@/device/bundled-assets';
import { bundledData } from '@/device/bundled-data';

jest.mock('@/device/bundled-assets');

const file = new File(Paths.cache, 'shoreline.db');

beforeEach(() => {
  const asset = new Asset({ name: 'shoreline', type: 'db', uri: 'assets_data_shoreline' });
  jest.mocked(getBundledAsset).mockReturnValue(asset);
  // Like Android, copies the asset to the cache, once for each Asset object.
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function (this: Asset) {
    if (!this.localUri) file.write(new Uint8Array([10, 11, 12, 13, 14]));
    this.localUri = file.uri;
    return this;
  });
});

afterEach(() => jest.restoreAllMocks());

test('reads a range of an asset', async () => {
  expect([...(await bundledData.readBytes('shoreline', 1, 3))]).toEqual([11, 12, 13]);
});

test('opens an asset read-only, since the iOS app bundle is not writable', async () => {
  const open = jest.spyOn(File.prototype, 'open');
  await bundledData.readBytes('shoreline', 0, 1);
  expect(open).toHaveBeenCalledWith(FileMode.ReadOnly);
});

test('copies an asset again after the system has cleared the cache', async () => {
  await bundledData.readBytes('shoreline', 0, 1);
  file.delete();
  expect([...(await bundledData.readBytes('shoreline', 4, 1))]).toEqual([14]);
});

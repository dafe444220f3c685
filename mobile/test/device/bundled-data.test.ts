import { Asset } from 'expo-asset';
import { File, FileMode, Paths } from 'expo-file-system';

import { getBundledAsset } from '@/device/bundled-assets';
import { bundledData } from '@/device/bundled-data';

jest.mock('@/device/bundled-assets');

const file = new File(Paths.cache, 'shoreline.db');
/** The Asset objects that have called the native module. */
const downloadedAssets = new Set<Asset>();

function readConcurrently(): Promise<Uint8Array[]> {
  return Promise.all([0, 1, 2].map((offset) => bundledData.readBytes('shoreline', offset, 1)));
}

beforeEach(() => {
  if (file.exists) file.delete();
  downloadedAssets.clear();
  // Without expo-updates, Asset.fromModule returns a new object on each call.
  jest
    .mocked(getBundledAsset)
    .mockImplementation((name) => new Asset({ name, type: 'db', uri: `assets_data_${name}` }));
  // Like Android, copies the asset to the cache, once for each Asset object.
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function (this: Asset) {
    if (this.localUri) return this;
    downloadedAssets.add(this);
    await Promise.resolve();
    file.write(new Uint8Array([10, 11, 12, 13, 14]));
    this.localUri = file.uri;
    return this;
  });
});

afterEach(() => jest.restoreAllMocks());

test('reads a range of an asset', async () => {
  expect([...(await bundledData.readBytes('shoreline', 1, 3))]).toEqual([11, 12, 13]);
});

test('opens an asset read-only, since the iOS app bundle is not writable', async () => {
  const openSpy = jest.spyOn(File.prototype, 'open');
  await bundledData.readBytes('shoreline', 0, 1);
  expect(openSpy).toHaveBeenCalledWith(FileMode.ReadOnly);
});

test('copies an asset once for concurrent reads, since a second copy truncates the file', async () => {
  await readConcurrently();
  expect(downloadedAssets.size).toBe(1);
});

test('downloads an asset once for consecutive reads, since Android hashes the whole file', async () => {
  await bundledData.readBytes('shoreline', 0, 1);
  await bundledData.readBytes('shoreline', 1, 1);
  expect(downloadedAssets.size).toBe(1);
});

test('copies an asset once more after the system has cleared the cache', async () => {
  await bundledData.readBytes('shoreline', 0, 1);
  file.delete();
  expect((await readConcurrently()).map(([byte]) => byte)).toEqual([10, 11, 12]);
  expect(downloadedAssets.size).toBe(2);
});

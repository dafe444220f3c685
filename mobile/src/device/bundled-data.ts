import type { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';

import type { BundledAssetName, BundledData } from '@/services/bundled-data';

import { getBundledAsset } from './bundled-assets';

/**
 * Each new Asset calls the native module, which on Android hashes the cached file, or rewrites it
 * while another read is using it. An Asset that is reused makes one call for all reads.
 */
const assets = new Map<BundledAssetName, Asset>();

/** iOS reads an asset in the app bundle. Android first copies it from the APK to the cache. */
async function getAssetFile(assetName: BundledAssetName): Promise<File> {
  let asset = assets.get(assetName);
  // The system can clear the cache while the app runs.
  if (!asset || (asset.localUri && !new File(asset.localUri).exists)) {
    asset = getBundledAsset(assetName);
    assets.set(assetName, asset);
  }
  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`Asset ${assetName} has no localUri`);
  return new File(localUri);
}

export const bundledData: BundledData = {
  async readBytes(assetName, offset, length) {
    // The default mode needs write access, which the iOS app bundle refuses.
    const handle = (await getAssetFile(assetName)).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
};

import { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';

import type { BundledAssetName, BundledData } from '@/services/bundled-data';

import { getBundledAsset } from './bundled-assets';

/** iOS reads an asset in the app bundle. Android first copies it from the APK to the cache. */
async function getAssetFile(assetName: BundledAssetName): Promise<File> {
  let asset = await getBundledAsset(assetName).downloadAsync();
  // The system can clear the cache while the app runs, and an Asset downloads only once.
  if (asset.localUri && !new File(asset.localUri).exists) {
    const { name, type, hash, uri } = asset;
    asset = await new Asset({ name, type, hash, uri }).downloadAsync();
  }
  if (!asset.localUri) throw new Error(`Asset ${assetName} has no localUri`);
  return new File(asset.localUri);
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

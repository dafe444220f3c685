import { getBundledAsset } from '@/device/bundled-assets';
import type { BundledAssetName, BundledData } from '@/services/bundled-data';

/** Metro's server ignores Range headers, so each asset is downloaded whole, once. */
const downloads = new Map<BundledAssetName, Promise<ArrayBuffer>>();

async function downloadAsset(assetName: BundledAssetName): Promise<ArrayBuffer> {
  const response = await fetch(getBundledAsset(assetName).uri);
  if (!response.ok) throw new Error(`Asset ${assetName}: HTTP status ${response.status}`);
  return response.arrayBuffer();
}

export const browserBundledData: BundledData = {
  async readBytes(assetName, offset, length) {
    const download = downloads.get(assetName) ?? downloadAsset(assetName);
    downloads.set(assetName, download);
    try {
      return new Uint8Array((await download).slice(offset, offset + length));
    } catch (error) {
      downloads.delete(assetName);
      throw error;
    }
  },
};

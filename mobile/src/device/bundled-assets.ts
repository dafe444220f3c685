import { Asset } from 'expo-asset';

import type { BundledAssetName } from '@/services/bundled-data';

import shoreline from '../../assets/data/shoreline.db';
import tideGauges from '../../assets/data/tide-gauges.db';

const ASSET_IDS: Record<BundledAssetName, number> = { shoreline, 'tide-gauges': tideGauges };

export function getBundledAsset(assetName: BundledAssetName): Asset {
  return Asset.fromModule(ASSET_IDS[assetName]);
}

/** The name of a `.db` file in assets/data. */
export type BundledAssetName = 'shoreline' | 'tide-gauges';

/** Read-only data that ships with the app, outside the JavaScript bundle. */
export interface BundledData {
  /** Resolves to `length` bytes from `offset`, or to fewer at the end of the asset. */
  readBytes(assetName: BundledAssetName, offset: number, length: number): Promise<Uint8Array>;
}

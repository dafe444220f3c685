/** Metro resolves a font file to its asset id. */
declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

/** Expo's Metro configuration treats this extension as an asset, whatever the file's format. */
declare module '*.db' {
  const assetId: number;
  export default assetId;
}

/** Metro resolves a font file to its asset id. */
declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

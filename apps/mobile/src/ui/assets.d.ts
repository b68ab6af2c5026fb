/** Metro resolves an imported asset file to its numeric id in the asset registry. */
declare module '*.svg' {
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.wav' {
  const assetId: number;
  export default assetId;
}

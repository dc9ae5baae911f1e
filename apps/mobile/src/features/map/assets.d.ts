// Metro turns an imported asset into its number in the asset registry.
declare module '*.pmtiles' {
  const asset: number;
  export default asset;
}

declare module '*.zip' {
  const asset: number;
  export default asset;
}

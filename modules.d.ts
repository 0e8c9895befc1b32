/** Metro resolves an asset import to its id in the asset registry. */
declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*.css';

/** Inlined as text; see babel.config.js. */
declare module 'maplibre-gl/dist/maplibre-gl-worker.mjs' {
  const sourceText: string;
  export default sourceText;
}

module.exports = {
  presets: ['babel-preset-expo'],
  // The 3D view runs from file://, where a worker can start only from a Blob of its source text.
  plugins: [['babel-plugin-inline-import', { extensions: ['maplibre-gl-worker.mjs'] }]],
};

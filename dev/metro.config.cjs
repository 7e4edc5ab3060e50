const { cpSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// MapLibre loads its worker by address, and Expo serves and exports whatever is in public/.
const WORKER = 'maplibre-gl-worker.mjs';
cpSync(require.resolve(`maplibre-gl/dist/${WORKER}`), join(__dirname, 'public', WORKER));

const config = getDefaultConfig(__dirname);
// SQLite runs in the browser as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;

const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.join(__dirname, '../demo-town'));
config.resolver.assetExts.push('geojson', 'wasm');

module.exports = config;

const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source is one folder up, and SQLite reaches the browser as WebAssembly.
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm');

module.exports = config;

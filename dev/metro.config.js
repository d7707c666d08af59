const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const releaseConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
// expo-sqlite loads SQLite as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;

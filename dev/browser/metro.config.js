const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const { version } = require('../../package.json');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../..')];
// On the web, Babel inlines app.config.ts into expo-constants, and the cache key omits that config.
config.cacheVersion = version;

module.exports = config;

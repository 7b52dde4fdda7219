// Metro compiles no TypeScript for its config; the hook compiles what this file imports.
require('tsx/cjs');

const { getDefaultConfig } = require('expo/metro-config');

const { readAppConfig } = require('./src/config/appConfig');

const config = getDefaultConfig(__dirname);

if (process.env.NODE_ENV === 'production') {
  // Fails the build on a variable that would otherwise crash the app at launch.
  const appConfig = readAppConfig({ allowCleartext: false });
  // Babel inlines the variables, and Metro's default cache key does not include their values.
  config.cacheVersion = JSON.stringify(appConfig);
}

module.exports = config;

const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const envPath = path.join(__dirname, '.env');
const envFileText = existsSync(envPath) ? readFileSync(envPath, 'utf8') : '';

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines SERVER_URL, so a cached transform would keep the old server.
  cacheVersion: JSON.stringify([process.env.SERVER_URL, envFileText]),
});

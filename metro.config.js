const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const envPath = path.join(__dirname, '.env');
const envFileText = existsSync(envPath) ? readFileSync(envPath, 'utf8') : '';

/**
 * Selects Kysely's own CommonJS build. Its ES module build calls `import()`
 * with a computed path, which Metro refuses to bundle.
 */
function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    moduleName === 'kysely' ? { ...context, isESMImport: false } : context,
    moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these settings, so a cached transform would keep their old values.
  cacheVersion: JSON.stringify([
    process.env.GOOGLE_MAPS_API_KEY,
    process.env.SENTRY_DSN,
    process.env.SERVER_URL,
    envFileText,
  ]),
  resolver: { resolveRequest },
});

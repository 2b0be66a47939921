const { withSentryResolver } = require('@sentry/react-native/metro');
const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const { readSettings } = tsx.require('./domain/settings.ts', __filename);

const config = getDefaultConfig(__dirname);

// Metro inlines settings into its cache, so each set needs its own. Reading
// them here also stops any bundle whose settings are incomplete.
config.cacheVersion = JSON.stringify(readSettings(process.env));

// Session replay would record letters, so it is left out of the bundle.
module.exports = withSentryResolver(config, false);

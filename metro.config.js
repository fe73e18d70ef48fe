const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);
const { minifierConfig } = defaults.transformer;

module.exports = mergeConfig(defaults, {
  // Babel writes the build settings into the code that Metro caches.
  cacheVersion: `${process.env.GALET_SERVER_URL} ${process.env.GALET_PASSKEY_DOMAIN}`,
  resolver: {
    // A library that is both imported and required would be bundled twice.
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        { ...context, isESMImport: false },
        name,
        platform,
      ),
  },
  transformer: {
    // Metro's own import transform leaves less code in each module than Babel's.
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
    minifierConfig: {
      ...minifierConfig,
      compress: { ...minifierConfig.compress, drop_console: true, passes: 2 },
    },
  },
});

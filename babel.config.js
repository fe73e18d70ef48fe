const BUILD_SETTINGS = {
  GALET_SERVER_URL: {
    shape: /^https:\/\/[^\s/?#]+(\/[^\s/?#]+)*$/,
    meaning: "the server's https:// address, with no trailing slash",
  },
  GALET_PASSKEY_DOMAIN: {
    shape: /^[a-z\d-]+(\.[a-z\d-]+)+$/,
    meaning: "the passkeys' domain, in lower case, with no scheme or port",
  },
};

function requireBuildSettings() {
  const faults = Object.entries(BUILD_SETTINGS)
    .filter(([name, { shape }]) => !shape.test(process.env[name] ?? ''))
    .map(([name, { meaning }]) => `Set ${name} to ${meaning}.`);
  if (faults.length > 0) {
    throw new Error(faults.join(' '));
  }
}

module.exports = api => {
  const underMetro = api.caller(caller => caller?.name === 'metro');
  if (underMetro && api.env('production')) {
    requireBuildSettings();
  }
  return {
    presets: [
      [
        'module:@react-native/babel-preset',
        {
          // Metro rewrites imports itself: see metro.config.js.
          disableImportExportTransform: underMetro,
          // Without a version, recent helpers are copied into each file that needs them.
          enableBabelRuntime: '^7.25.0',
        },
      ],
    ],
    plugins: [
      // Ahead of the preset, which drops exported enums when it leaves exports alone.
      'transform-flow-enums',
      [
        'transform-inline-environment-variables',
        { include: Object.keys(BUILD_SETTINGS) },
      ],
    ],
  };
};

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Runs each module when it is first used, so that launch pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Other libraries `require` these while the app imports them, which would bundle two builds of each.
const BUNDLED_ONCE = ['@reduxjs/toolkit', 'react-hook-form'];

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    BUNDLED_ONCE.includes(name) ? { ...context, isESMImport: true } : context,
    name,
    platform,
  );

module.exports = config;

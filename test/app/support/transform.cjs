// Compiles as Metro does for a phone: for Hermes, and running each module when it is first used.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { createTransformer } = require('babel-jest');

const hash = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');
const TOOLS = hash(readFileSync(__filename), readFileSync(require.resolve('../../../package-lock.json')));

exports.createTransformer = ({ platform }) => {
  const babel = createTransformer({
    configFile: false,
    babelrc: false,
    presets: [['babel-preset-expo', { lazyImports: () => true }]],
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });
  return {
    canInstrument: true,
    process: babel.process,
    // Babel writes the platform only into code that names EXPO_OS, so the rest is compiled once for both.
    getCacheKey: (source, path, { instrument }) =>
      hash(TOOLS, path, source, instrument, source.includes('EXPO_OS') && platform),
  };
};

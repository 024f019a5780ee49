// Compiles as Metro does for a phone: for Hermes, and running each module when it is first used.
// The options hold a function, which Jest cannot send to its workers from jest.config.cjs.
const { createTransformer } = require('babel-jest');

exports.createTransformer = ({ platform }) =>
  createTransformer({
    configFile: false,
    presets: [['babel-preset-expo', { lazyImports: () => true }]],
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });

// These checks inspect generated files and do not depend on the platform presets of the app's tests.
module.exports = {
  testMatch: ['<rootDir>/*.check.js'],
  transform: {},
  injectGlobals: false,
  testTimeout: 300_000,
};

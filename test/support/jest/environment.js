const { testEnvironment } = require('jest-expo/jest-preset');

const { startDevServer } = require('../dev-server');

// Jest loads an environment once per worker, outside the sandbox of each test file.
let devServerUrl;

/** Adds `getDevServerUrl()`, whose first call starts the server that the worker's files share. */
module.exports = class DevServerEnvironment extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.global.getDevServerUrl = () => (devServerUrl ??= startDevServer());
  }
};

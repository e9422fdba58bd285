const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PROJECT_ROOT = path.join(__dirname, '../..');
const COPIED_PATHS = [
  'app.config.ts',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'react-native.config.js',
];

// Jest sets NODE_ENV, which a real build leaves to Expo.
const EXPO_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NODE_ENV: undefined,
};

/** Copies the native configuration to a temporary directory and adds `extraFiles` by name. */
function createProjectCopy(extraFiles = {}) {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'carrel-native-'));
  for (const name of COPIED_PATHS) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(root, name), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(root, 'node_modules'));
  for (const [name, contents] of Object.entries(extraFiles)) {
    fs.writeFileSync(path.join(root, name), contents);
  }

  function runBinary(name, args, env = {}) {
    return execFileSync(path.join(root, 'node_modules/.bin', name), args, {
      cwd: root,
      encoding: 'utf8',
      stdio: 'pipe',
      env: { ...process.env, ...EXPO_ENVIRONMENT, ...env },
    });
  }

  function runAutolinking(command, platform) {
    const args = [command, '--platform', platform, '--json'];
    return JSON.parse(runBinary('expo-modules-autolinking', args));
  }

  return {
    root,
    runExpo: (args, env) => runBinary('expo', args, env),
    listExpoModules: (platform) => runAutolinking('resolve', platform).modules,
    listReactNativePackages: (platform) =>
      Object.keys(runAutolinking('react-native-config', platform).dependencies),
    readFile: (name) => fs.readFileSync(path.join(root, name), 'utf8'),
    remove: () => fs.rmSync(root, { recursive: true }),
  };
}

module.exports = { PROJECT_ROOT, createProjectCopy };

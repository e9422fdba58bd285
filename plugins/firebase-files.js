const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = { ios: './GoogleService-Info.plist', android: './google-services.json' };

/** The one switch for Crashlytics: it decides the config plugins, autolinking and start-up. */
function hasFirebaseFiles() {
  const files = Object.values(FIREBASE_FILES);
  const missingFiles = files.filter((file) => !existsSync(path.join(__dirname, '..', file)));
  if (missingFiles.length === 1) {
    throw new Error(`${missingFiles[0]} is missing: Crashlytics needs both Firebase files or none`);
  }
  return missingFiles.length === 0;
}

module.exports = { FIREBASE_FILES, hasFirebaseFiles };

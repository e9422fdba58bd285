const { hasFirebaseFiles } = require('./plugins/firebase-files');

const UNLINKED = { platforms: { ios: null, android: null } };

// Linked without its configuration files, Firebase fails the build or crashes at launch.
module.exports = {
  dependencies: hasFirebaseFiles()
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};

const { insertAppDelegateCode } = require('./insert-app-delegate-code');

/**
 * The plugin of @react-native-firebase/app imports FirebaseCore but finds no place for this call in
 * a scene-based AppDelegate.
 */
module.exports = function withFirebaseConfigure(config) {
  return insertAppDelegateCode(config, {
    tag: 'carrel-firebase-configure',
    anchor: /let delegate = ReactNativeDelegate\(\)/,
    code: '    FirebaseApp.configure()',
  });
};

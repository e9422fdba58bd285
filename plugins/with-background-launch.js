const { withInfoPlist } = require('expo/config-plugins');

const { insertAppDelegateCode } = require('./insert-app-delegate-code');

// Debug builds are excluded: their launcher has not chosen a bundle URL at this point.
const START_REACT_HOST = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default()
    )
#endif`;

/** expo-task-manager adds the `fetch` mode, which none of the app's tasks uses. */
function withoutFetchMode(config) {
  return withInfoPlist(config, (modConfig) => {
    const modes = modConfig.modResults.UIBackgroundModes ?? [];
    modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
}

/**
 * Expo starts JavaScript when a scene connects, and iOS may connect none when it launches the app
 * for a region event. A scene that connects later reuses the host started here.
 *
 * This runs at every launch, because `applicationState` is always `.background` before a scene
 * connects. The host therefore lacks the launch URL: read it with expo-linking's `getLinkingURL`.
 */
module.exports = function withBackgroundLaunch(config) {
  return insertAppDelegateCode(withoutFetchMode(config), {
    tag: 'carrel-background-launch',
    anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
    code: START_REACT_HOST,
  });
};

const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const BLUETOOTH_SCAN = 'android.permission.BLUETOOTH_SCAN';

/**
 * react-native-ble-plx and its dependency RxAndroidBle declare BLUETOOTH_SCAN with a flag that
 * makes Android remove beacons from all of the app's scan results.
 */
module.exports = function withBeaconScanPermission(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== BLUETOOTH_SCAN,
    );
    manifest['uses-permission'] = [
      ...otherPermissions,
      { $: { 'android:name': BLUETOOTH_SCAN, 'tools:remove': 'android:usesPermissionFlags' } },
    ];
    return modConfig;
  });
};

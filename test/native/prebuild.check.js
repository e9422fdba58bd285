const { afterAll, beforeAll, describe, expect, it } = require('@jest/globals');
const { XML } = require('expo/config-plugins');

const { findSyntaxErrors } = require('./find-syntax-errors');
const { createProjectCopy } = require('./project-copy');

let project;

beforeAll(() => {
  project = createProjectCopy({ 'index.ts': '' });
  project.runExpo(['prebuild', '--no-install']);
});

afterAll(() => project.remove());

describe('iOS', () => {
  function readUsageTexts() {
    const pattern = /<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)<\/string>/g;
    const matches = project.readFile('ios/Carrel/Info.plist').matchAll(pattern);
    return Object.fromEntries([...matches].map(([, key, text]) => [key, text]));
  }

  it('has a usage text for exactly the permissions that the app requests', () => {
    expect(readUsageTexts()).toEqual({
      NSBluetoothAlwaysUsageDescription: expect.stringMatching(/^Carrel uses Bluetooth/),
      NSCameraUsageDescription: expect.stringMatching(/^Carrel uses the camera/),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Carrel uses the library/),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringMatching(/^Carrel notices/),
      // expo-dev-client removes this one from release builds.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
    });
  });

  it('declares only the processing background mode', () => {
    expect(project.readFile('ios/Carrel/Info.plist')).toMatch(
      /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>processing<\/string>\s*<\/array>/,
    );
  });

  it('allows plain HTTP only on the local network', () => {
    const infoPlist = project.readFile('ios/Carrel/Info.plist');

    expect(infoPlist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
    expect(infoPlist).toMatch(/NSAllowsLocalNetworking<\/key>\s*<true\/>/);
  });

  it('has no push entitlement', () => {
    expect(project.readFile('ios/Carrel/Carrel.entitlements')).not.toContain('aps-environment');
  });

  it('starts JavaScript without a scene, after creating the factory', () => {
    expect(project.readFile('ios/Carrel/AppDelegate.swift')).toMatch(
      /reactNativeFactory = factory.*initializeReactHost\(.*return super\.application/s,
    );
  });

  it('generates an AppDelegate that parses', () => {
    expect(findSyntaxErrors('swift', project.readFile('ios/Carrel/AppDelegate.swift'))).toEqual([]);
  });

  it('links the beacon module', () => {
    expect(project.listExpoModules('apple')).toContainEqual(
      expect.objectContaining({
        pods: [expect.objectContaining({ podName: 'BeaconRegion' })],
        modules: [expect.objectContaining({ class: 'BeaconRegion::BeaconRegionModule' })],
      }),
    );
  });
});

describe('Android', () => {
  function readManifest(variant) {
    return XML.parseXMLAsync(project.readFile(`android/app/src/${variant}/AndroidManifest.xml`));
  }

  async function readPermissions() {
    const { manifest } = await readManifest('main');
    return manifest['uses-permission'].map((element) => element.$);
  }

  async function readApplication(variant) {
    return (await readManifest(variant)).manifest.application[0].$;
  }

  it('declares exactly the permissions that the app uses', async () => {
    const names = (await readPermissions())
      .filter((permission) => permission['tools:node'] !== 'remove')
      .map((permission) => permission['android:name'].replace('android.permission.', ''));

    expect(names.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it('does not declare neverForLocation', () => {
    expect(project.readFile('android/app/src/main/AndroidManifest.xml')).not.toContain(
      'neverForLocation',
    );
  });

  it('removes the neverForLocation flag that libraries merge in', async () => {
    expect(await readPermissions()).toContainEqual({
      'android:name': 'android.permission.BLUETOOTH_SCAN',
      'tools:remove': 'android:usesPermissionFlags',
    });
  });

  it('allows plain HTTP only in debug builds', async () => {
    expect(await readApplication('debug')).toHaveProperty('android:usesCleartextTraffic', 'true');
    expect(await readApplication('main')).not.toHaveProperty('android:usesCleartextTraffic');
  });

  it('requires the API level that has PendingIntent scans', () => {
    expect(project.readFile('android/gradle.properties')).toContain('android.minSdkVersion=26');
  });

  it('links the beacon module', () => {
    const beaconModule = project
      .listExpoModules('android')
      .find(({ packageName }) => packageName === 'beacon-region');

    expect(beaconModule.projects[0].modules).toEqual([
      expect.objectContaining({ classifier: 'expo.modules.beaconregion.BeaconRegionModule' }),
    ]);
  });
});

describe('without the Firebase files', () => {
  it.each(['ios/Carrel/AppDelegate.swift', 'android/app/build.gradle'])(
    'leaves Firebase out of %s',
    (name) => {
      expect(project.readFile(name)).not.toMatch(/firebase|google-services/i);
    },
  );

  it.each(['ios', 'android'])('links no Firebase package on %s', (platform) => {
    const packageNames = project.listReactNativePackages(platform);

    expect(packageNames).toContain('react-native-ble-plx');
    expect(packageNames.filter((name) => name.includes('firebase'))).toEqual([]);
  });
});

describe('a release build', () => {
  it.each(['', 'http://192.168.1.20:8000'])('fails with EXPO_PUBLIC_API_URL="%s"', (apiUrl) => {
    const args = ['export:embed', '--platform', 'android', '--dev', 'false'];
    const bundleArgs = [...args, '--bundle-output', 'index.android.bundle'];

    expect(() => project.runExpo(bundleArgs, { EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
      'A release build needs an https:// EXPO_PUBLIC_API_URL',
    );
  });
});

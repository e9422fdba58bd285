const { afterAll, beforeAll, describe, expect, it } = require('@jest/globals');

const { createProjectCopy } = require('./project-copy');

const IOS_FILE = { 'GoogleService-Info.plist': '<plist version="1.0"><dict></dict></plist>' };
const ANDROID_FILE = { 'google-services.json': '{}' };

describe('with both Firebase files', () => {
  let project;

  beforeAll(() => {
    project = createProjectCopy({ ...IOS_FILE, ...ANDROID_FILE });
    project.runExpo(['prebuild', '--no-install']);
  });

  afterAll(() => project.remove());

  it('configures Firebase once, before React Native is created', () => {
    const appDelegate = project.readFile('ios/Carrel/AppDelegate.swift');

    expect(appDelegate).toMatch(/import FirebaseCore.*FirebaseApp\.configure\(\).*let delegate =/s);
    expect(appDelegate.match(/FirebaseApp\.configure/g)).toHaveLength(1);
  });

  it('builds the iOS pods as dynamic frameworks', () => {
    const properties = JSON.parse(project.readFile('ios/Podfile.properties.json'));

    expect(properties['ios.useFrameworks']).toBe('dynamic');
  });

  it('applies the Gradle plugins', () => {
    const buildScript = project.readFile('android/app/build.gradle');

    expect(buildScript).toContain('com.google.gms.google-services');
    expect(buildScript).toContain('com.google.firebase.crashlytics');
  });

  it.each(['ios', 'android'])('links both packages on %s', (platform) => {
    expect(project.listReactNativePackages(platform)).toEqual(
      expect.arrayContaining(['@react-native-firebase/app', '@react-native-firebase/crashlytics']),
    );
  });

  it('tells the app to start Crashlytics', () => {
    expect(JSON.parse(project.runExpo(['config', '--json'])).extra.hasFirebase).toBe(true);
  });
});

describe('with one Firebase file', () => {
  let project;

  beforeAll(() => {
    project = createProjectCopy(ANDROID_FILE);
  });

  afterAll(() => project.remove());

  it('fails and names the missing file', () => {
    expect(() => project.runExpo(['prebuild', '--no-install'])).toThrow(
      'GoogleService-Info.plist is missing',
    );
  });
});

import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import appConfig from './app.config';
import withOwnSigningKey from './plugins/withOwnSigningKey';

const android = (names) => names.map((name) => `android.permission.${name}`);

/** The manifest and plist that a native build would get, after every plugin has run. */
function introspect(settings) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const { stdout, stderr, status } = spawnSync(process.execPath, command, {
    cwd: path.dirname(require.resolve('./package.json')),
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      GOOGLE_MAPS_ANDROID_KEY: 'android-key',
      GOOGLE_MAPS_IOS_KEY: 'ios-key',
      ...settings,
    },
  });
  if (status !== 0) throw new Error(stderr);
  return JSON.parse(stdout)._internal.modResults;
}

const NATIVE_CHECKS = {
  android({ manifest: { manifest }, strings }) {
    const permissions = manifest['uses-permission'].map(({ $ }) => $);
    const named = (node) =>
      permissions.filter((one) => one['tools:node'] === node).map((one) => one['android:name']);
    expect(named(undefined).sort()).toEqual(
      android([
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_LOCATION',
        'INTERNET',
        'MODIFY_AUDIO_SETTINGS',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'SCHEDULE_EXACT_ALARM',
        'VIBRATE',
      ]),
    );
    expect(named('remove')).toEqual(
      expect.arrayContaining(
        android([
          'ACCESS_WIFI_STATE',
          'CAMERA',
          'RECORD_AUDIO',
          'READ_EXTERNAL_STORAGE',
          'READ_APP_BADGE',
          'USE_BIOMETRIC',
        ]),
      ),
    );

    const [application] = manifest.application;
    expect(application.$['android:usesCleartextTraffic']).toBeUndefined();
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
    expect(strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: 'expo_system_ui_user_interface_style' }),
      _: 'light',
    });
  },

  ios({ infoPlist, entitlements }) {
    const asked = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(asked.sort()).toEqual([
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
    expect(infoPlist).toMatchObject({
      UIBackgroundModes: ['location'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
      UIUserInterfaceStyle: 'Light',
      GMSApiKey: 'ios-key',
    });
  },
};

test('the native configuration has exactly the permissions that the app needs', () => {
  NATIVE_CHECKS[Platform.OS](introspect()[Platform.OS]);
});

test('the iOS app has the scene life cycle, without which iOS 27 does not launch it', () => {
  const { UISceneConfigurations } = introspect().ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
});

test('a native project is not generated without its map key', () => {
  const setting = `GOOGLE_MAPS_${Platform.OS.toUpperCase()}_KEY`;
  expect(() => introspect({ [setting]: '' })).toThrow(`Set ${setting}`);
});

test('the Android project takes its release key from our script, once', async () => {
  const { appBuildGradle } = withOwnSigningKey({}).mods.android;
  const generate = async (contents) =>
    (await appBuildGradle({ modResults: { contents }, modRequest: {} })).modResults.contents;
  const script = await generate(await generate('android {}'));

  const applied = [...script.matchAll(/^apply from: "(.+)"$/gm)].map((match) => match[1]);
  expect(applied).toHaveLength(1);
  const appFolder = path.join(path.dirname(require.resolve('./package.json')), 'android/app');
  expect(existsSync(path.join(appFolder, applied[0]))).toBe(true);
});

afterEach(() => jest.restoreAllMocks());

describe('the name, version and build number', () => {
  function configure(env) {
    jest.replaceProperty(process, 'env', env);
    return appConfig();
  }

  test('come from the settings', () => {
    const env = { APP_NAME: ' Taxi Kåren ', APP_VERSION: '1.4.0', APP_BUILD_NUMBER: '12' };
    expect(configure(env)).toMatchObject({
      name: 'Taxi Kåren',
      version: '1.4.0',
      ios: { buildNumber: '12' },
      android: { versionCode: 12 },
    });
  });

  test.each([
    ['APP_NAME', 'The Drivers’ Co-operative of the Upper Valley'],
    ['APP_VERSION', '1.4-beta'],
    ['APP_BUILD_NUMBER', '1.2'],
  ])('stop the build when %s is %s', (name, value) => {
    expect(() => configure({ [name]: value })).toThrow(`${name} is ${value}, but`);
  });
});

describe('the server address', () => {
  function configure(NODE_ENV, EXPO_PUBLIC_SERVER_URL) {
    jest.replaceProperty(process, 'env', { NODE_ENV, EXPO_PUBLIC_SERVER_URL });
    return appConfig();
  }

  test('must be https in a release build', () => {
    expect(() => configure('production', 'http://rides.example.org')).toThrow(/only over https/);
    expect(() => configure('production', 'https://rides.example.org')).not.toThrow();
  });

  test('may be plain http in development', () => {
    expect(() => configure('development', 'http://192.168.1.20:3000')).not.toThrow();
  });
});

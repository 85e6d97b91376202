const project = require('./package.json');

const INK = '#111111';
const NOTIFICATION_ICON = './assets/notification-icon.png';

const android = (names) => names.map((name) => `android.permission.${name}`);

/** What libraries, and the libraries that they bring, declare and this app never uses. */
const UNUSED_ANDROID_PERMISSIONS = [
  ...android(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW']),
  // NetInfo: the name and strength of the Wi-Fi network.
  ...android(['ACCESS_WIFI_STATE']),
  // expo-secure-store: the biometric prompt.
  ...android(['USE_BIOMETRIC', 'USE_FINGERPRINT']),
  // expo-notifications: Firebase push, the install referrer and each launcher's icon badge.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function refusePlainHttp({ NODE_ENV, EXPO_PUBLIC_SERVER_URL: address }) {
  if (NODE_ENV === 'production' && address && !/^https:\/\//i.test(address)) {
    throw new Error(
      `A release build sends data only over https, but EXPO_PUBLIC_SERVER_URL is ${address}.`,
    );
  }
}

/** `pattern` is what both stores accept. */
function setting(name, pattern, example) {
  const value = process.env[name]?.trim();
  if (!value || pattern.test(value)) return value || undefined;
  throw new Error(`${name} is ${value}, but the stores need one like ${example}.`);
}

module.exports = () => {
  refusePlainHttp(process.env);
  const appId = process.env.APP_ID ?? 'coop.rideshare.app';
  const buildNumber = setting('APP_BUILD_NUMBER', /^[1-9]\d{0,8}$/, '12') ?? '1';

  return {
    name: setting('APP_NAME', /^.{1,30}$/u, 'Town Rides, of up to 30 letters') ?? 'Co Op Rideshare',
    slug: 'coop-rideshare',
    // The card processor's pages lead back here. The id keeps two co-ops' apps apart.
    scheme: appId.toLowerCase().replaceAll('_', '-'),
    version: setting('APP_VERSION', /^\d+(\.\d+){0,2}$/, '1.4.0') ?? project.version,
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: appId,
      buildNumber,
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Local networking is how a development build reaches the developer's computer.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: appId,
      versionCode: Number(buildNumber),
      // A backup would copy trip positions and addresses to a third party.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: INK,
      },
      // Without RECEIVE_BOOT_COMPLETED, the first background fix crashes the app. Without
      // SCHEDULE_EXACT_ALARM, a notice that is set for later may come minutes late.
      permissions: android([
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'SCHEDULE_EXACT_ALARM',
      ]),
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    web: { output: 'single', favicon: './assets/favicon.png' },
    plugins: [
      './plugins/withoutUnusedCapabilities',
      './plugins/withMapKeysRequired',
      './plugins/withOwnSigningKey',
      // Without scenes, a build from Xcode 27 crashes at launch. Expo SDK 58 has them by default.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        // A shift starts on screen and continues under the system's own notice, which
        // "while using the app" allows. Nobody is asked for "always".
        'expo-location',
        {
          locationWhenInUsePermission:
            'Your location sets your pickup point. While you are online as a driver, it goes to your co-op so that riders can follow your car.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // Apple refuses an upload that links the library's motion code and has no text for it.
          motionUsagePermission:
            'This app does not use your motion or fitness activity, and never asks for it.',
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: NOTIFICATION_ICON,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: 'Choose a profile photo, so that your driver or rider recognises you.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      ['expo-notifications', { icon: NOTIFICATION_ICON, color: INK }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 128, backgroundColor: INK },
      ],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
        },
      ],
    ],
  };
};

import type { ExpoConfig } from 'expo/config';

const BLOCKED_PERMISSIONS = [
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  // A debug build loads its bundle from Metro. Every other build has no network access.
  ...(process.env.APP_VARIANT === 'debug' ? [] : ['INTERNET']),
];

const config: ExpoConfig = {
  name: 'Tumblewick',
  slug: 'tumblewick',
  description: 'An offline dice roller for tabletop role-playing games.',
  version: '1.0.0',
  platforms: ['android', 'ios', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.tumblewick',
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.tumblewick',
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single' },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;

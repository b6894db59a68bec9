import type { ExpoConfig } from 'expo/config';

const LIGHT_BACKGROUND = '#F4EEE1';
const DARK_BACKGROUND = '#080A14';

const BLOCKED_PERMISSIONS = [
  // From media3, whose network observer catches the SecurityException.
  'ACCESS_NETWORK_STATE',
  // Without it, Android ignores expo-audio's reset of the call mode and its speakerphone request.
  'MODIFY_AUDIO_SETTINGS',
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  // A debug build loads its bundle from Metro. Every other build has no network access.
  ...(process.env.APP_VARIANT === 'debug' ? [] : ['INTERNET']),
];

const config: ExpoConfig = {
  name: 'Tumblewick',
  slug: 'tumblewick',
  version: '1.2.0',
  platforms: ['android', 'ios', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: 'app.tumblewick',
    buildNumber: '3',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.tumblewick',
    versionCode: 3,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
    },
    allowBackup: false,
    // media3 adds it at the manifest merge. It is declared so that the introspected list is complete.
    permissions: ['android.permission.WAKE_LOCK'],
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', description: 'An offline dice roller for tabletop role-playing games.' },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/images/splash.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;

import { execFileSync } from 'node:child_process';
import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import { THEME_COLORS } from '@/theme/colors';

interface ModResults {
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    colors: AndroidConfig.Resources.ResourceXML;
    colorsNight: AndroidConfig.Resources.ResourceXML;
  };
  ios: { infoPlist: InfoPlist; entitlements: object };
}

/** Returns the native project files as the config plugins would write them. */
function introspectConfig(variant: 'debug' | undefined): ModResults {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  );
  return (JSON.parse(output) as ExpoConfig)._internal?.modResults as ModResults;
}

function getAndroidPermissions({ android }: ModResults, mergeRule?: 'remove'): string[] {
  return (android.manifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] === mergeRule)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('release config', () => {
  const release = introspectConfig(undefined);
  const application = release.android.manifest.manifest.application?.[0];

  it('requests only vibration and the player wake lock on Android', () => {
    expect(getAndroidPermissions(release)).toEqual(['VIBRATE', 'WAKE_LOCK']);
  });

  it('removes the permissions that library manifests would merge in', () => {
    expect(getAndroidPermissions(release, 'remove')).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('has no cloud backup and no service on Android', () => {
    expect(application?.$['android:allowBackup']).toBe('false');
    expect(application?.service).toBeUndefined();
  });

  it('has no permission prompt, background mode or entitlement on iOS', () => {
    const keys = Object.keys(release.ios.infoPlist);
    expect(keys.filter((key) => /UsageDescription|UIBackgroundModes/.test(key))).toEqual([]);
    expect(release.ios.entitlements).toEqual({});
  });

  it.each([
    ['light', release.android.colors],
    ['dark', release.android.colorsNight],
  ] as const)('draws the splash screen on the %s theme background', (scheme, { resources }) => {
    expect(resources.color).toContainEqual({
      $: { name: 'splashscreen_background' },
      _: THEME_COLORS[scheme].background,
    });
  });
});

describe('debug config', () => {
  it('adds only network access, for Metro', () => {
    expect(getAndroidPermissions(introspectConfig('debug'))).toEqual([
      'INTERNET',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });
});

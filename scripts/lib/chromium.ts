import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser, type LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Chromium reads only the last `--disable-features`, so this list includes Playwright's own. */
const DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'TcpPortRandomizationWin',
  'ThirdPartyStoragePartitioning',
  // Each browser context would otherwise render two address bar pop-ups, also when headless.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
];

function findChromium(executableNames: readonly string[]): string {
  const environment: NodeJS.Dict<string> = process.env;
  const directories = environment.PATH?.split(path.delimiter) ?? [];
  const executablePath =
    environment.CHROMIUM_PATH ??
    executableNames
      .flatMap((name) => directories.map((directory) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(`PATH has none of ${executableNames.join(', ')}; set CHROMIUM_PATH`);
  }
  return executablePath;
}

/** `preferredNames` are searched on `PATH` before the usual names of the executable. */
export function getLaunchOptions(preferredNames: readonly string[] = []): LaunchOptions {
  return {
    executablePath: findChromium([...preferredNames, ...EXECUTABLE_NAMES]),
    args: [
      // Software WebGL renders the same on machines with and without a GPU.
      '--use-angle=swiftshader-webgl',
      '--enable-unsafe-swiftshader',
      '--disable-background-networking',
      '--disable-component-update',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--disable-quic',
      '--disable-sync',
    ],
  };
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch(getLaunchOptions());
}

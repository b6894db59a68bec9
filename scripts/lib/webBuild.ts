import type { Browser } from '@playwright/test';

import { launchChromium } from './chromium';
import { WEB_BUILD_DIRECTORY } from './paths';
import { startStaticServer } from './staticServer';

/** Serves the production web build and runs `task` with a Chromium and the build's URL. */
export async function runWithWebBuild(task: (browser: Browser, url: string) => Promise<void>) {
  const server = await startStaticServer(WEB_BUILD_DIRECTORY);
  const browser = await launchChromium();
  try {
    await task(browser, server.url);
  } finally {
    await Promise.all([browser.close(), server.close()]);
  }
}

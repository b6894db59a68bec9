import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/lib/chromium';

const port = Number(process.env.E2E_PORT ?? 4174);
// The headless shell opens no browser window per test, which saves a sixth of the CPU time.
const { executablePath, args = [] } = getLaunchOptions(['chromium-headless-shell']);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    // A test's page closes before V8's optimizing compilers have repaid their CPU time.
    launchOptions: { executablePath, args: [...args, '--js-flags=--no-opt --no-maglev'] },
    // Each installation downloads and compiles the whole app again. Offline tests allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npm run preview -- --port ${port}`,
    port,
    reuseExistingServer: !process.env.CI,
  },
});

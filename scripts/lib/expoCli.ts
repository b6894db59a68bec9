import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { PROJECT_DIRECTORY } from './paths';

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Skips the optional DevTools download and Bonjour, but also the terminal's QR code and menu.
  EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
};

/** Runs the Expo CLI, by default in offline mode. If it fails, this process exits with its code. */
export async function runExpoCli(
  cliArguments: readonly string[],
  environment: Record<string, string> = {},
): Promise<void> {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...OFFLINE_ENVIRONMENT, ...environment, ...process.env },
    stdio: 'inherit',
  });
  process.once('SIGTERM', () => child.kill());
  await once(child, 'exit');
  if (child.exitCode !== 0) process.exit(child.exitCode ?? 1);
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { PROJECT_DIRECTORY } from './paths';

/** Runs the Expo CLI without network requests. If it fails, this process exits with its code. */
export async function runExpoCli(
  cliArguments: readonly string[],
  environment: Record<string, string> = {},
): Promise<void> {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment, ...process.env },
    stdio: 'inherit',
  });
  process.once('SIGTERM', () => child.kill());
  await once(child, 'exit');
  if (child.exitCode !== 0) process.exit(child.exitCode ?? 1);
}

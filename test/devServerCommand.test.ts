import { getDevServerCommand } from '../scripts/lib/devServerCommand';

test('the dev server stays offline by default, and passes its arguments to Expo', () => {
  const { cliArguments, environment } = getDevServerCommand(['--port', '8090']);
  expect(cliArguments).toEqual(['start', 'dev', '--port', '8090']);
  expect(environment).not.toHaveProperty('EXPO_OFFLINE');
});

test('--online ends offline mode, and is not passed to Expo', () => {
  const { cliArguments, environment } = getDevServerCommand(['--online', '--clear']);
  expect(cliArguments).toEqual(['start', 'dev', '--clear']);
  expect(environment.EXPO_OFFLINE).toBe('0');
});

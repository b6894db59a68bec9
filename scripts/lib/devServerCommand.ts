const ONLINE_FLAG = '--online';

/** Converts the arguments of `npm run dev` to those of the Expo CLI, and its environment. */
export function getDevServerCommand(scriptArguments: readonly string[]) {
  return {
    cliArguments: [
      'start',
      'dev',
      ...scriptArguments.filter((argument) => argument !== ONLINE_FLAG),
    ],
    environment: {
      // Metro cannot serve a lazy chunk from outside the project root, so development uses one bundle.
      EXPO_NO_METRO_LAZY: '1',
      // Offline mode omits the signed-in user from the manifest, and Expo Go on an iPhone requires one.
      ...(scriptArguments.includes(ONLINE_FLAG) && { EXPO_OFFLINE: '0' }),
    },
  };
}

/** The app's side of each native module, against fakes that follow the modules' native source. */
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { setStringAsync } from 'expo-clipboard';
import { NavigationBar } from 'expo-navigation-bar';
import { AppState, Platform, type AppStateStatus } from 'react-native';

import { createDataLayer } from '@/data/createDataLayer';
import { applySystemAppearance } from '@/theme/applySystemAppearance';
import { createTestServices } from '@test/createTestDataLayer';
import { MemoryStorage } from '@test/MemoryStorage';
import { SeededRandomSource } from '@test/randomSources';

import { appLifecycle } from '@/services/appLifecycle';
import { clipboard } from '@/services/clipboard';
import { IDLE_TIMEOUT_MS } from '@/services/effects/audio';
import { createEffects } from '@/services/effects/createEffects';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));

const isAndroid = Platform.OS === 'android';

function installFakeAudio() {
  const audio = {
    calls: [] as string[],
    unreleasedPlayers: new Set<object>(),
    registeredPlayers: new Set<object>(),
  };
  jest.mocked(setAudioModeAsync).mockImplementation(async ({ interruptionMode }) => {
    await Promise.resolve();
    audio.calls.push(`mode ${interruptionMode}`);
  });
  jest.mocked(createAudioPlayer).mockImplementation(() => {
    let isAtEnd = false;
    const player = {
      seekTo: () => Promise.resolve((isAtEnd = false)),
      play: () => {
        if (!isAtEnd && audio.unreleasedPlayers.has(player)) audio.calls.push('sound');
        isAtEnd = true;
      },
      remove: () => audio.registeredPlayers.delete(player),
      release: () => audio.unreleasedPlayers.delete(player),
    } as unknown as AudioPlayer;
    audio.unreleasedPlayers.add(player);
    audio.registeredPlayers.add(player);
    return player;
  });
  return audio;
}

async function startApp(settings = {}) {
  const audio = installFakeAudio();
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener').mockClear();
  const storage = new MemoryStorage({ settings: { haptics: false, ...settings } });
  const effects = createEffects(new SeededRandomSource(1));
  const { actions } = createDataLayer({
    ...createTestServices({ storage }),
    effects,
    clipboard,
    appLifecycle,
  });
  actions.watchExternalChanges();
  await actions.hydrateStores();
  return {
    audio,
    storage,
    actions,
    rollDice: async (rollCount: number) => {
      for (let index = 0; index < rollCount; index++) {
        actions.rollQuickDie(6);
        await jest.advanceTimersByTimeAsync(1000);
      }
    },
    setAppState: (state: AppStateStatus) => {
      for (const [, listener] of addAppStateListener.mock.calls) listener(state);
    },
  };
}

beforeEach(() => jest.useFakeTimers());

describe('audio', () => {
  test('is not touched with Sound off', async () => {
    const { audio, rollDice } = await startApp({ sound: false });
    await rollDice(3);
    expect(audio.calls).toEqual([]);
    expect(audio.unreleasedPlayers.size).toBe(0);
  });

  test('sets the mode once, before the first sound, and plays every roll', async () => {
    const { audio, rollDice } = await startApp();
    await rollDice(10);
    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);
    await rollDice(1);
    expect(audio.calls).toEqual(['mode mixWithOthers', ...Array<string>(11).fill('sound')]);
  });

  test('plays nothing until the mode is set, and sets it again after a failure', async () => {
    const { audio, rollDice } = await startApp();
    jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('injected mode failure'));
    await rollDice(2);
    expect(audio.calls).toEqual(['mode mixWithOthers', 'sound']);
  });

  test.each(['idle', 'background'] as const)('holds no Android player once %s', async (cause) => {
    const { audio, rollDice, setAppState } = await startApp();
    await rollDice(2);
    if (cause === 'idle') await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);
    else setAppState(cause);
    expect(audio.unreleasedPlayers.size).toBe(isAndroid ? 0 : 2);
    expect(audio.registeredPlayers.size).toBe(isAndroid ? 0 : 2);
  });
});

test('a failed write is retried when the app leaves the foreground', async () => {
  const { storage, rollDice, setAppState } = await startApp();
  storage.failingOperations.add('write');
  await rollDice(1);
  storage.failingOperations.clear();
  setAppState(isAndroid ? 'background' : 'inactive');
  await storage.waitUntilIdle();
  expect(storage.readJson('rolls')).toHaveLength(1);
});

test('copyText resolves to whether the clipboard took the text', async () => {
  const { actions } = await startApp();
  jest
    .mocked(setStringAsync)
    .mockResolvedValueOnce(true)
    .mockResolvedValueOnce(false)
    .mockRejectedValueOnce(new Error('injected clipboard failure'));
  expect(await Promise.all(['a', 'b', 'c'].map(actions.copyText))).toEqual([true, false, false]);
  expect(jest.mocked(setStringAsync).mock.calls).toEqual([['a'], ['b'], ['c']]);
});

test("Android's navigation bar contrasts with the in-app theme", () => {
  applySystemAppearance('dark', false);
  applySystemAppearance('light', true);
  expect(jest.mocked(NavigationBar.setStyle).mock.calls).toEqual(
    isAndroid ? [['light'], ['dark']] : [],
  );
});

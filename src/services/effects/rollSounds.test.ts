import { setImmediate as flushPromises } from 'node:timers/promises';

import { SeededRandomSource } from '@test/randomSources';

import { createRollSoundPlayer, type Sound } from './rollSounds';

const VARIANT_ASSETS = { one: [10, 11, 12], few: [20, 21], many: [30, 31], landing: [40, 41] };

function createFixture() {
  const playedAssets: number[] = [];
  const loadSound = jest.fn((asset: number) =>
    Promise.resolve<Sound>({
      playFromStart() {
        playedAssets.push(asset);
        return Promise.resolve();
      },
    }),
  );
  const player = createRollSoundPlayer(VARIANT_ASSETS, loadSound, new SeededRandomSource(1));
  async function playRolls(rollCount: number, roll = { dieCount: 1, isAnimated: true }) {
    for (let index = 0; index < rollCount; index++) {
      player.playRollSound(roll);
      await flushPromises();
    }
  }
  return { player, loadSound, playedAssets, playRolls };
}

describe('createRollSoundPlayer', () => {
  it.each([
    [1, true, 'one'],
    [2, true, 'few'],
    [6, true, 'few'],
    [7, true, 'many'],
    [100, false, 'landing'],
  ] as const)(
    'dieCount %i, isAnimated %s plays every variant of "%s"',
    async (dieCount, isAnimated, name) => {
      const { playRolls, playedAssets } = createFixture();

      await playRolls(20, { dieCount, isAnimated });

      expect(new Set(playedAssets)).toEqual(new Set(VARIANT_ASSETS[name]));
    },
  );

  it('plays no variant twice in a row', async () => {
    const { playRolls, playedAssets } = createFixture();

    await playRolls(100);

    expect(playedAssets.filter((asset, index) => asset !== playedAssets[index - 1])).toHaveLength(
      100,
    );
  });

  it('loads nothing at creation and each asset once afterwards', async () => {
    const { player, loadSound, playRolls } = createFixture();
    expect(loadSound).not.toHaveBeenCalled();

    player.preloadSounds();
    await playRolls(10);

    expect(loadSound.mock.calls.flat().sort()).toEqual(Object.values(VARIANT_ASSETS).flat());
  });

  it('loads an asset again after a failed load', async () => {
    const { loadSound, playRolls, playedAssets } = createFixture();
    loadSound.mockRejectedValueOnce(new Error('request failed'));

    await playRolls(3, { dieCount: 2, isAnimated: true });

    expect(playedAssets.sort()).toEqual(VARIANT_ASSETS.few);
  });
});

import { SeededRandomSource } from '@test/randomSources';

import { createRollSoundPlayer } from './rollSounds';

const VARIANT_ASSETS = { one: [10, 11, 12], few: [20, 21], many: [30, 31], landing: [40, 41] };

function playRolls(rollCount: number, roll = { dieCount: 1, isAnimated: true }): number[] {
  const playAsset = jest.fn<Promise<void>, [number]>().mockResolvedValue();
  const playRollSound = createRollSoundPlayer(
    VARIANT_ASSETS,
    { playAsset },
    new SeededRandomSource(1),
  );
  for (let index = 0; index < rollCount; index++) playRollSound(roll);
  return playAsset.mock.calls.flat();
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
    (dieCount, isAnimated, name) => {
      expect(new Set(playRolls(20, { dieCount, isAnimated }))).toEqual(
        new Set(VARIANT_ASSETS[name]),
      );
    },
  );

  it('plays no variant twice in a row', () => {
    const assets = playRolls(100);
    expect(assets.filter((asset, index) => asset !== assets[index - 1])).toHaveLength(100);
  });
});

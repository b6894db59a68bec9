import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import type { Pool } from '@/core';
import { parsePool } from '@test/parsePool';
import { renderWithProviders } from '@test/renderWithProviders';

import { GroupSheet } from './GroupSheet';

/** Renders the sheet under a parent that passes each new pool back to it. */
async function renderSheet(formula: string, groupIndex = 0) {
  const onChange = jest.fn();
  const onClose = jest.fn();
  function Parent() {
    const [pool, setPool] = useState(parsePool(formula));
    const handleChange = (nextPool: Pool) => {
      setPool(nextPool);
      onChange(nextPool);
    };
    return (
      <GroupSheet pool={pool} groupIndex={groupIndex} onChange={handleChange} onClose={onClose} />
    );
  }
  await renderWithProviders(<Parent />);
  const expectFormula = (expectedFormula: string) => {
    expect(onChange.mock.lastCall).toStrictEqual([parsePool(expectedFormula)]);
    expect(screen.getByText(expectedFormula)).toBeOnTheScreen();
  };
  return { expectFormula, onChange, onClose };
}

function pressControls(...names: string[]) {
  for (const name of names) fireEvent.press(screen.getByLabelText(new RegExp(`^${name}(,|$)`)));
}

function typeCount(text: string) {
  fireEvent.changeText(screen.getByLabelText('Number of dice'), text);
}

it.each([
  ['4d6kh3', ['Keep or drop']],
  ['4d6kl2', ['Keep or drop', 'Lowest', 'Decrease keep the lowest']],
  ['4d6dh2dl1', ['Keep or drop', 'Drop', 'Both', 'Increase drop the highest']],
  ['4d6!!>=5', ['Explode', 'Same die', 'Decrease explode on at least']],
  ['4d6rr<=2', ['Reroll', 'Increase reroll on', '2 or less', 'Keep rerolling']],
  ['4d6rr>=6', ['Reroll', 'Keep rerolling', '1 or more']],
  ['-4d6min2', ['Minimum', 'Subtract']],
  ['4d6=5f=1', ['Count successes', 'Only 5', 'Count failures']],
  ['4d6>=5ds=6', ['Count successes', 'Counts twice']],
  ['4d6<=5f=6', ['Count successes', '5 or less', 'Count failures']],
  ['4d6!o', ['Explode', 'Explode once']],
  ['4d6 / 3', ['Multiply or divide', 'Divide', 'Increase divide by']],
  ['4d6', ['Count successes', 'Count failures', 'Count successes']],
])('builds %s', async (expectedFormula, controlNames) => {
  const { expectFormula } = await renderSheet('4d6');
  pressControls(...controlNames);
  expectFormula(expectedFormula);
});

it('adjusts a rule to the count with a notice, and restores it as the count grows', async () => {
  const { expectFormula } = await renderSheet('4d6kh3');
  typeCount('1');
  expectFormula('1d6kh1');
  expect(screen.getByRole('alert')).toHaveTextContent('Changed to fit 1 die: keep the highest 1.');

  typeCount('10');
  expectFormula('10d6kh3');
  expect(screen.queryByRole('alert')).toBeNull();
});

it('limits the count by the other groups and the repeat count', async () => {
  const { expectFormula } = await renderSheet('3x 1d6 + 3d8');
  typeCount('99');
  expectFormula('3x 30d6 + 3d8');
});

it('keeps editing the same dice after they merge with another group', async () => {
  const { expectFormula, onChange, onClose } = await renderSheet('2d6 + 3d6! + 1d8', 1);
  pressControls('Explode');
  expectFormula('5d6 + 1d8');
  pressControls('Minimum');
  expectFormula('2d6 + 3d6min2 + 1d8');

  pressControls('Minimum', 'Remove');
  expect(onChange).toHaveBeenLastCalledWith(parsePool('2d6 + 1d8'));
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('refuses an impossible rule and names the cause', async () => {
  const { onChange } = await renderSheet('1d6!>=4');
  pressControls('Decrease explode on at least');
  expect(screen.getByRole('alert')).toHaveTextContent(/explode on half/);
  expect(onChange).not.toHaveBeenCalled();
});

it('offers no rules for Fudge dice', async () => {
  await renderSheet('4dF');
  expect(screen.getByLabelText('Number of dice')).toHaveDisplayValue('4');
  expect(screen.queryByRole('switch', { name: /^Explode/ })).toBeNull();
});

it('keeps advantage when a rule is added, and says when it cannot', async () => {
  const { expectFormula } = await renderSheet('1d20 + 5 (adv)');
  pressControls('Minimum');
  fireEvent.changeText(screen.getByLabelText('Raise lower rolls to'), '10');
  expectFormula('2d20min10kh1 + 5');
  pressControls('Minimum');
  expectFormula('1d20 + 5 (adv)');
  typeCount('2');
  expectFormula('2d20 + 5');
  expect(screen.getByRole('alert')).toHaveTextContent(/without advantage/);
});

it('names a group and keeps the best dice of the whole pool', async () => {
  const { expectFormula } = await renderSheet('2d8 + 1d6 + 1', 1);
  fireEvent.changeText(screen.getByLabelText('Name'), ' wild ');
  pressControls('Keep the best or worst');
  expectFormula('{2d8 + 1d6[wild]}kh2 + 1');

  fireEvent.changeText(screen.getByLabelText('Name'), 'a]b');
  expect(screen.getByRole('alert')).toHaveTextContent(/can't contain/);
  expectFormula('{2d8 + 1d6[wild]}kh2 + 1');
});

it('adds each explosion to its own die when the best die is kept', async () => {
  const { expectFormula } = await renderSheet('1d8! + 1d6', 1);
  pressControls('Explode', 'Keep the best or worst');
  expectFormula('{1d8!! + 1d6!!}kh1');
});

it('closes when its group was removed before it opened', async () => {
  const { onChange, onClose } = await renderSheet('2d6', 1);
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onChange).not.toHaveBeenCalled();
});

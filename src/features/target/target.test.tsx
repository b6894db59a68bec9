import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { formatFormula } from '@/core';
import { getRuleSet } from '@/core/outcomes/ruleSets';
import { MemoryStorage } from '@test/MemoryStorage';
import { parsePool } from '@test/parsePool';
import { renderWithProviders } from '@test/renderWithProviders';

import { TargetSheet } from './components/TargetSheet';

async function openSheetAfterRoll(formula: string, dieValues: number[]) {
  const { actions, stores } = await renderWithProviders(<></>, { dieValues });
  await act(() => Promise.resolve().then(() => actions.loadAndRollPool(parsePool(formula))));
  await screen.rerenderAsync(<TargetSheet onClose={jest.fn()} />);
  return () => {
    const entry = stores.stage.getState().roll?.entries[0];
    return entry && [formatFormula(entry.result.pool), entry.outcome.label];
  };
}

function pressButton(name: string, role = 'button') {
  return fireEventAsync.press(screen.getByRole(role, { name }));
}

test('a D100 rolls under its target, and closing the sheet keeps the typed number', async () => {
  const getVerdict = await openSheetAfterRoll('1d100', [22]);
  fireEvent.changeText(screen.getByLabelText('Target number'), '4.5');
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Target number'), '45');
  await pressButton('Percentile levels', 'radio');
  await pressButton('Close');
  expect(getVerdict()).toEqual(['1d100 vs <=45', 'Hard success']);
});

test('choosing rules keeps a rolled target', async () => {
  const getVerdict = await openSheetAfterRoll('1d20 vs 1d20 + 9', [20, 19]);
  await pressButton('Attack', 'radio');
  await pressButton('Done');
  expect(getVerdict()).toEqual(['1d20 vs 1d20 + 9', 'Critical hit']);
});

test('a number in place of challenge dice is pass or fail', async () => {
  const getVerdict = await openSheetAfterRoll('1d6 vs 2d10[challenge]', [5, 9, 9]);
  await pressButton('Challenge dice', 'radio');
  await pressButton('4');
  await pressButton('Done');
  expect(getVerdict()).toEqual(['1d6 vs 4', 'Success']);
});

test('removing that number from a preset does not restore rules without their dice', async () => {
  const { exampleFormula: formula, text: outcomeRules } = getRuleSet('challengeDice');
  const presets = [{ id: 'move', name: 'Move', formula, outcomeRules }];
  const storage = new MemoryStorage({ presets: [{ id: 'game', name: 'Game', presets }] });
  const { actions, stores } = await renderWithProviders(<></>, { storage });
  await act(() =>
    Promise.resolve().then(() => {
      actions.rollPreset('move');
      const target = { value: 4, comparison: '>=' } as const;
      actions.setTarget({ target, outcomeRules: getRuleSet('passOrFail').text });
    }),
  );
  await screen.rerenderAsync(<TargetSheet onClose={jest.fn()} />);
  await pressButton('No target');
  expect(stores.stage.getState().roll?.entries[0].outcome.grade).toBeNull();
});

test('removing the target keeps rules that need none', async () => {
  const getVerdict = await openSheetAfterRoll('2d6 vs 9', [3, 4]);
  await pressButton('Three bands', 'radio');
  await pressButton('No target');
  expect(getVerdict()).toEqual(['2d6', 'Partial success']);
});

test('the chance includes a bonus that the roll on the stage has spent', async () => {
  const presets = [{ id: 'bow', name: 'Bow', formula: '1d20 + 4 vs 15' }];
  const bonuses = [{ id: 'aim', name: 'Aim', formula: '+2', scope: 'all' }];
  const storage = new MemoryStorage({ presets: [{ id: 'game', name: 'Game', presets, bonuses }] });
  const { actions } = await renderWithProviders(<></>, { storage });
  await act(() =>
    Promise.resolve().then(() => {
      actions.toggleBonus('aim');
      actions.rollPreset('bow');
    }),
  );
  await screen.rerenderAsync(<TargetSheet onClose={jest.fn()} />);
  expect(await screen.findByText('15 or more succeeds: 60%')).toBeOnTheScreen();
});

test('a sign without digits keeps the target', async () => {
  const getVerdict = await openSheetAfterRoll('1d20 vs 10', [12]);
  fireEvent.changeText(screen.getByLabelText('Target number'), '-');
  await pressButton('Done');
  expect(getVerdict()).toEqual(['1d20 vs 10', 'Success']);
});

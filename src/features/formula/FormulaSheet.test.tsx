import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { EMPTY_POOL } from '@/core';
import { parsePool } from '@test/parsePool';
import { renderWithProviders } from '@test/renderWithProviders';

import { FormulaSheet } from './FormulaSheet';
import { ERROR_DELAY_MS } from './hooks/useFormulaDraft';

jest.useFakeTimers();

async function renderSheet(pool = EMPTY_POOL) {
  const handlers = { onLoad: jest.fn(), onRoll: jest.fn(), onSave: jest.fn(), onClose: jest.fn() };
  await renderWithProviders(
    <FormulaSheet
      pool={pool}
      recentFormulas={['8d6']}
      variables={[{ name: 'Str', value: 4 }]}
      {...handlers}
    />,
  );
  return handlers;
}

const getInput = () => screen.getByLabelText('Formula');
const advancePastErrorDelay = () => act(() => jest.advanceTimersByTimeAsync(ERROR_DELAY_MS));

function pressButtons(...names: string[]) {
  for (const name of names) fireEvent.press(screen.getByLabelText(name));
}

it('starts with the formula and the reading of the pool, without the system keyboard', async () => {
  await renderSheet(parsePool('4d6k3'));
  expect(getInput()).toHaveDisplayValue('4d6kh3');
  expect(getInput()).toHaveProp('selection', { start: 0, end: 6 });
  expect(getInput()).toHaveProp('inputMode', 'none');
  expect(screen.getByText('Roll 4 D6 and keep the highest 3')).toBeOnTheScreen();

  pressButtons('ABC, use the keyboard');
  expect(getInput()).toHaveProp('inputMode', 'text');
  expect(screen.queryByLabelText('Dice keypad')).toBeNull();
});

it('passes the typed pool to each action', async () => {
  const { onRoll, onLoad, onSave } = await renderSheet();
  fireEvent.changeText(getInput(), '2D37+1');
  fireEvent(getInput(), 'submitEditing');
  pressButtons('Roll', 'Load without rolling', 'Save this roll');

  const pool = parsePool('2d37 + 1');
  expect(onRoll.mock.calls).toEqual([[pool], [pool]]);
  expect(onLoad.mock.calls).toEqual([[pool]]);
  expect(onSave.mock.calls).toEqual([[pool, '2d37 + 1']]);
});

it('edits a recent formula at the cursor with the keypad and the repeat stepper', async () => {
  await renderSheet();
  pressButtons('Recent 8d6', 'Plus', '2');
  fireEvent(getInput(), 'selectionChange', { nativeEvent: { selection: { start: 3, end: 3 } } });
  pressButtons('Increase repeat', 'Rules', 'Reroll once ro', 'At most <=', '2');
  expect(getInput()).toHaveDisplayValue('2x 8d6ro<=2 + 2');
  expect(getInput()).toHaveProp('selection', { start: 11, end: 11 });
});

it('replaces a default number after the native field echoes the caret', async () => {
  await renderSheet(parsePool('4d6 + 1'));
  pressButtons('Rules', 'Keep highest kh');
  for (const index of [10, 6]) {
    fireEvent(getInput(), 'selectionChange', {
      nativeEvent: { selection: { start: index, end: index } },
    });
  }
  expect(getInput()).not.toHaveProp('selection');
  pressButtons('3');
  expect(getInput()).toHaveDisplayValue('4d6kh3 + 1');
});

it('focuses the field for the system keyboard, on Android only once it is attached', async () => {
  await renderSheet();
  await advancePastErrorDelay();
  const focus = jest.spyOn(TextInput.prototype, 'focus').mockClear();
  pressButtons('ABC, use the keyboard');
  expect(focus).not.toHaveBeenCalled();
  await advancePastErrorDelay();
  expect(focus).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  expect(getInput()).toHaveProp('autoFocus', Platform.OS !== 'android');
});

it('resolves a stat key for the roll and keeps its name for saving', async () => {
  const { onSave } = await renderSheet();
  pressButtons('d20', 'Stat Str 4', 'Save this roll');
  expect(onSave).toHaveBeenCalledWith(parsePool('1d20 + 4'), '1d20 + @str');
});

it('rolls typed text with alternatives only after a choice of reading', async () => {
  const { onRoll } = await renderSheet();
  fireEvent.changeText(getInput(), '3d6<=12');
  pressButtons('Roll', 'Roll');
  expect(onRoll).not.toHaveBeenCalled();
  expect(screen.getByText('Roll 3 D6 and count successes on 12 or less')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Roll 3 D6, needing at most 12'));
  expect(onRoll.mock.calls).toEqual([[parsePool('3d6 vs <=12')]]);
});

it('asks for no choice on unchanged text or on the output of the keypad', async () => {
  const { onRoll } = await renderSheet(parsePool('3d6<=12'));
  pressButtons('Roll', 'd any die', '6', '6', 'Roll');
  expect(onRoll.mock.calls).toEqual([[parsePool('3d6<=12')], [parsePool('1d66')]]);
});

it('keeps the body selected when the repeat count changes', async () => {
  const { onRoll } = await renderSheet(parsePool('12d6'));
  pressButtons('Increase repeat');
  expect(getInput()).toHaveProp('selection', { start: 3, end: 7 });

  pressButtons('4', 'd6', 'Roll');
  expect(onRoll).toHaveBeenCalledWith(parsePool('2x 4d6'));
});

it('shows half-typed text as a hint, and as an error only when it is submitted', async () => {
  const { onRoll } = await renderSheet();
  fireEvent.changeText(getInput(), '2d6 +');
  await advancePastErrorDelay();
  expect(screen.queryByRole('alert')).toBeNull();

  pressButtons('Roll');
  expect(screen.getByRole('alert')).toHaveTextContent('Add dice or a number after “+”.');
  expect(onRoll).not.toHaveBeenCalled();
});

it('marks an error after a pause and applies a suggestion', async () => {
  await renderSheet();
  fireEvent.changeText(getInput(), '3d6>5');
  expect(screen.queryByRole('alert')).toBeNull();
  await advancePastErrorDelay();
  expect(screen.getByTestId('formula-error-range')).toHaveTextContent('>5');

  pressButtons('Use 3d6>=6');
  expect(getInput()).toHaveDisplayValue('3d6>=6');
  expect(screen.queryByRole('alert')).toBeNull();
});

it('restores dismissed text until the pool changes', async () => {
  const pool = parsePool('1d6');
  const { onClose } = await renderSheet(pool);
  fireEvent.changeText(getInput(), '10d10>=');
  pressButtons('Close');
  expect(onClose).toHaveBeenCalledTimes(1);

  await renderSheet(pool);
  expect(getInput()).toHaveDisplayValue('10d10>=');
  await renderSheet(parsePool('2d6'));
  expect(getInput()).toHaveDisplayValue('2d6');
});

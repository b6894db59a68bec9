import { act, fireEvent, screen } from '@testing-library/react-native';

import { createRollRecord, rollPool } from '@/core';
import { TEST_DRAW_COUNT } from '@/core/fairness';
import { MemoryStorage } from '@test/MemoryStorage';
import { parsePool } from '@test/parsePool';
import { ScriptedRandomSource } from '@test/randomSources';
import { renderWithProviders } from '@test/renderWithProviders';

import { FairnessReport } from '.';

jest.useFakeTimers();

function flushTimers() {
  return act(() => jest.runOnlyPendingTimersAsync());
}

/** Renders a history of one roll, with 10 D2 draws and one D1000 draw. */
async function renderReport(dieValues?: number[]) {
  const storage = new MemoryStorage();
  const random = new ScriptedRandomSource([1, 1, 1, 1, 1, 1, 2, 2, 2, 2, 777]);
  const result = rollPool(parsePool('10d2 + 1d1000'), random);
  const record = createRollRecord(result, { id: 'first', createdAt: '2027-01-08T20:00:00.000Z' });
  await storage.setItem('rolls', JSON.stringify([record]));
  const dataLayer = await renderWithProviders(<FairnessReport />, { storage, dieValues });
  await flushTimers();
  return dataLayer;
}

test('shows the counts of the most rolled die, and withholds a verdict on few rolls', async () => {
  await renderReport();
  expect(screen.getByRole('radio', { name: 'D2, 10 rolls' })).toBeChecked();
  expect(screen.getByText('Looks fair')).toBeOnTheScreen();
  expect(screen.getByLabelText('Face 1: 6 rolls')).toBeOnTheScreen();
  expect(screen.getByText(/expected count: 5 per face/)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'D1000, 1 roll' }));
  expect(screen.getByText('Too few rolls to judge')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Face'), '777');
  expect(screen.getByText('Face 777 came up in 1 roll.')).toBeOnTheScreen();
});

test('the die test flags a constant source and leaves History unchanged', async () => {
  const { stores } = await renderReport(new Array<number>(TEST_DRAW_COUNT).fill(1));
  fireEvent.press(screen.getByRole('button', { name: 'Test this die' }));
  await flushTimers();
  expect(screen.getByText('Looks unusual')).toBeOnTheScreen();
  expect(screen.getByLabelText('Face 1: 100,000 rolls')).toBeOnTheScreen();
  expect(stores.history.state.getState()).toHaveLength(1);

  fireEvent.press(screen.getByRole('radio', { name: 'D4, 0 rolls' }));
  expect(screen.queryByText('Looks unusual')).toBeNull();
});

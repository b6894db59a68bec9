import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { useStageState } from '@/data';
import { MemoryStorage } from '@test/MemoryStorage';
import { renderWithProviders } from '@test/renderWithProviders';

import { PromptSheet } from './PromptSheet';

function PendingPromptSheet() {
  const prompt = useStageState((state) => state.pendingPrompt);
  return prompt && <PromptSheet prompt={prompt} onClose={jest.fn()} />;
}

/** Returns a function that lists the rolled formulas. */
async function openPrompt(formula: string, lastValue: number) {
  const collection = {
    id: 'bag',
    name: 'Bag',
    presets: [{ id: 'volley', name: 'Volley', formula }],
    variables: [{ name: 'shots', value: lastValue, isPrompted: true }],
  };
  const storage = new MemoryStorage({ presets: [collection] });
  const { actions, stores } = await renderWithProviders(<PendingPromptSheet />, { storage });
  await act(() => Promise.resolve('volley').then(actions.rollPreset));
  return () => stores.history.getValue().map((record) => record.formula);
}

function listEnabledKeys(): string {
  return screen
    .getAllByRole('button', { name: /^(-?\d+|Lower|Higher)$/, disabled: false })
    .map(({ props }) => String(props.accessibilityLabel))
    .join(' ');
}

async function submitText(text: string) {
  await fireEventAsync.changeText(screen.getByLabelText('Another number'), text);
  await fireEventAsync(screen.getByLabelText('Another number'), 'submitEditing');
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['(@shots)d6 + 97d4', 2, '1 2 3 Lower'],
  ['(@shots - 21)d6', 22, '22 23 24 Higher'],
  ['(@shots - 30)d6', 2, 'Lower Higher'],
])('%s, last rolled with %i, enables the keys %s', async (formula, lastValue, expectedKeys) => {
  await openPrompt(formula, lastValue);
  expect(listEnabledKeys()).toBe(expectedKeys);
});

test('Enter rolls a typed number only if it is valid', async () => {
  const listRolledFormulas = await openPrompt('(@shots)d6', 2);
  await submitText('1o');
  await submitText('101');
  expect(screen.getByText(/100 dice/)).toBeOnTheScreen();
  await submitText('12');
  expect(listRolledFormulas()).toEqual(['12d6']);
});

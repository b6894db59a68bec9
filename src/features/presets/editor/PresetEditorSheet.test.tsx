import { fireEventAsync, screen } from '@testing-library/react-native';

import type { PresetContent } from '@/core';
import { MemoryStorage } from '@test/MemoryStorage';
import { renderWithProviders } from '@test/renderWithProviders';

import { PresetEditorSheet } from './PresetEditorSheet';

const NEW_PRESET = { name: '', formula: '' };

async function renderEditor(preset: PresetContent & { id?: string } = NEW_PRESET) {
  const storage = new MemoryStorage({
    presets: [
      {
        id: 'ranger',
        name: 'Ranger',
        variables: [{ name: 'dex', value: 3 }],
        presets: preset.id ? [preset] : [],
      },
      { id: 'bard', name: 'Bard', presets: [] },
    ],
  });
  const callbacks = { onClose: jest.fn(), onSaved: jest.fn() };
  const { stores } = await renderWithProviders(
    <PresetEditorSheet preset={preset} {...callbacks} />,
    { storage },
  );
  await screen.findByLabelText('Formula');
  const readPresets = async (collectionIndex = 0) => {
    const collections = JSON.parse((await storage.getItem('presets')) ?? '') as {
      presets: unknown;
    }[];
    return collections[collectionIndex].presets;
  };
  return { ...callbacks, stores, readPresets };
}

async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) await fireEventAsync.press(screen.getByLabelText(name));
}

/** Types into the last field with `label`, which belongs to the topmost sheet. */
function typeText(label: string, text: string) {
  return fireEventAsync.changeText(screen.getAllByLabelText(label).reverse()[0], text);
}

beforeEach(() => jest.useFakeTimers());

test('names each error, then saves the canonical formula to the chosen collection', async () => {
  const { stores, onSaved, readPresets } = await renderEditor();
  await pressControls('Add outcomes');
  await typeText('Formula', '3D6>5');
  await typeText('Outcomes', '1+ Hit\n3 Critical');
  await pressControls('Save');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(
    screen.getByText('Lines 1 (“1+ Hit”) and 2 (“3 Critical”) overlap at 3.'),
  ).toBeOnTheScreen();
  expect(onSaved).not.toHaveBeenCalled();

  await typeText('Name', ' Taunt ');
  await typeText('Outcomes', '1+ Hit');
  await pressControls('Use 3d6>=5', 'Bag: Ranger', /^Bard/);
  await fireEventAsync(screen.getByTestId('preset-name-input'), 'submitEditing');
  expect(await readPresets(1)).toMatchObject([
    { name: 'Taunt', formula: '3d6>=5', outcomes: [{ min: 1, max: null, label: 'Hit' }] },
  ]);
  expect(stores.app.getState().toast).toMatchObject({ message: 'Saved to Bard' });
});

test('saves a formula with alternatives only after a reading is picked', async () => {
  const { readPresets } = await renderEditor();
  await typeText('Name', 'Omen');
  await typeText('Formula', 'd66');
  await pressControls('Save');
  expect(await readPresets()).toEqual([]);
  await fireEventAsync.press(screen.getByText('1d6 * 10 + 1d6'));
  await pressControls('Save');
  expect(await readPresets()).toMatchObject([{ formula: '1d6 * 10 + 1d6' }]);
});

test('keeps variables, gaps and unknown fields through an edit of the steps', async () => {
  const damageStep = { name: 'Damage', formula: '1d8', sound: 'thud' };
  const preset = {
    id: 'bow',
    name: 'Bow',
    formula: '1d20 + @dex',
    icon: 'arrow',
    outcomes: [
      { min: 23, max: 23, label: '*Bullseye*' },
      { min: 4, max: 4, label: 'Fumble' },
    ],
    steps: [damageStep],
  };
  const { readPresets } = await renderEditor(preset);
  await pressControls(/^Damage/, 'Per success', 'Double dice');
  await typeText('Formula', 'd8+@dex');
  await pressControls('Done', 'Colour', 'Teal', 'Save');
  const expectedStep = {
    ...damageStep,
    formula: 'd8 + @dex',
    per: 'success',
    onCritical: 'doubleDice',
  };
  expect(await readPresets()).toStrictEqual([{ ...preset, color: 'teal', steps: [expectedStep] }]);
});

test('keeps the table when a paste is too long, and asks before discarding it', async () => {
  const { onClose } = await renderEditor();
  await pressControls('Add outcomes');
  await typeText('Outcomes', 'Axe\nBow');
  await typeText('Outcomes', 'x'.repeat(10_000_000));
  expect(screen.getByText(/^That is too much text/)).toBeOnTheScreen();
  await pressControls('Close', 'Cancel');
  expect(screen.getByLabelText('Outcomes')).toHaveDisplayValue('Axe\nBow');
  expect(onClose).not.toHaveBeenCalled();
  await pressControls('Close', 'Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('reports an invalid table, not the empty formula that it would fill in', async () => {
  await renderEditor({ name: 'Loot', formula: '' });
  await pressControls('Add outcomes');
  await typeText('Outcomes', '1-2 Axe\n3-4 Bow\n4-6 Cup');
  await pressControls('Save');
  expect(screen.getByRole('alert', { name: 'Check the outcomes.' })).toBeOnTheScreen();
  expect(screen.queryByRole('alert', { name: /^Add at least one die/ })).toBeNull();
});

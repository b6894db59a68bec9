import { fireEventAsync, screen } from '@testing-library/react-native';
import { Profiler, type ReactElement } from 'react';

import { formatFormula, type PresetCollection } from '@/core';
import { MemoryStorage } from '@test/MemoryStorage';
import { renderWithProviders } from '@test/renderWithProviders';

import { PresetManager } from './manager/PresetManager';
import { PresetPanel } from './panel/PresetPanel';
import { PresetTile } from './panel/PresetTile';

const COLLECTIONS: PresetCollection[] = [
  {
    id: 'ranger',
    name: 'Ranger',
    variables: [{ name: 'arrows', value: 60 }],
    bonuses: [{ id: 'aim', name: 'Aim', formula: '+2', scope: 'd20' }],
    presets: [
      {
        id: 'bow',
        name: 'Bow',
        formula: '1d20 + 1d4',
        outcomes: [{ min: 15, max: null, label: 'Hit' }],
        steps: [{ name: 'Damage', formula: '1d8 + 3', onCritical: 'doubleDice' }],
      },
      { id: 'volley', name: 'Volley', formula: '(@arrows)d6' },
    ],
  },
  { id: 'bard', name: 'Bard', presets: [] },
];

async function renderWithPresets(content: ReactElement, dieValues?: number[]) {
  const storage = new MemoryStorage({ presets: COLLECTIONS });
  const { stores, services } = await renderWithProviders(content, { storage, dieValues });
  const listNames = () =>
    stores.presets.getValue().map((item) => [item, ...item.presets].map(({ name }) => name));
  return { stores, services, listNames };
}

async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) await fireEventAsync.press(screen.getByLabelText(name));
}

function typeText(label: string, text: string) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

beforeEach(() => jest.useFakeTimers());

describe('PresetPanel', () => {
  const renderPanel = (dieValues?: number[]) =>
    renderWithPresets(<PresetPanel onManage={jest.fn()} />, dieValues);
  const openTileMenu = (name: RegExp) => fireEventAsync(screen.getByLabelText(name), 'longPress');

  test('a tile shows and rolls its formula with the toggles, which the roll consumes', async () => {
    const { stores } = await renderPanel([4, 10, 3]);
    await pressControls('Aim', 'Advantage', 'Bow, 2d20kh1 + 1d4 + 2');
    expect(stores.history.getValue()).toMatchObject([
      { total: 15, presetName: 'Bow', outcomeLabel: 'Hit', bonusNames: ['Aim'] },
    ]);
    expect(screen.getByLabelText('Bow, 1d20 + 1d4, last rolled')).toBeOnTheScreen();
    expect(screen.queryAllByRole('switch', { checked: true })).toEqual([]);
    expect(stores.pool.getState().pool.groups).toEqual([]);
  });

  test('a roll renders only the tiles whose selection changes', async () => {
    const renderedIds = new Set<string>();
    const tiles = COLLECTIONS[0].presets.map((preset) => (
      <Profiler key={preset.id} id={preset.id} onRender={(id) => renderedIds.add(id)}>
        <PresetTile preset={preset} onOpenMenu={jest.fn()} />
      </Profiler>
    ));
    await renderWithPresets(<>{tiles}</>);
    for (const expectedIds of [['bow'], []]) {
      renderedIds.clear();
      await pressControls(/^Bow,/);
      expect([...renderedIds]).toEqual(expectedIds);
    }
  });

  test('the menu rolls a step with doubled dice and leaves the preset unchanged', async () => {
    const { stores } = await renderPanel([2, 8]);
    await openTileMenu(/^Bow,/);
    await pressControls('Roll Damage with doubled dice, 2d8 + 3');
    expect(stores.history.getValue()).toMatchObject([{ stepName: 'Damage', total: 13 }]);
    expect(stores.presets.getValue()).toEqual(COLLECTIONS);
  });

  test('the menu disables a variation past the dice limit, and loads without rolling', async () => {
    const { stores } = await renderPanel();
    await openTileMenu(/^Volley,/);
    expect(screen.getByLabelText(/^Roll with doubled dice/)).toBeDisabled();
    await pressControls(/^Load without rolling/);
    expect(formatFormula(stores.pool.getState().pool)).toBe('60d6');
    expect(stores.history.getValue()).toEqual([]);
  });

  test('a variable in use is not deleted, and an invalid value marks its tile', async () => {
    await renderPanel();
    await pressControls('Stats arrows 60', 'Edit arrows', 'Delete stat');
    expect(screen.getByText('arrows is used by Volley.')).toBeOnTheScreen();
    await typeText('Value', '101');
    await pressControls('Save', 'Done');
    expect(screen.getByLabelText(/^Volley,/)).toHaveTextContent(/100 dice/);
  });

  test('deleting the last bonus removes its row', async () => {
    await renderPanel();
    await pressControls('Edit bonuses', /^Aim, \+2/, 'Delete bonus', 'Done');
    expect(screen.queryByLabelText('Edit bonuses')).toBeNull();
  });

  test('a template fills an empty collection and keeps its name', async () => {
    const { listNames } = await renderPanel();
    await pressControls('Bag: Ranger', /^Bard,/, 'Choose a starter bag', /^Highest die,/);
    expect(listNames()[1].slice(0, 2)).toEqual(['Bard', 'Action']);
    expect(screen.getByLabelText('Action, 2d6kh1')).toBeOnTheScreen();
  });
});

describe('PresetManager', () => {
  test('edits, duplicates, moves, deletes and reorders presets', async () => {
    const { stores, listNames } = await renderWithPresets(<PresetManager />);
    await pressControls(/^Bow,/);
    await fireEventAsync.changeText(screen.getByTestId('preset-name-input'), 'Sling');
    await pressControls('Save', 'Manage Sling', 'Duplicate', 'Manage Sling', 'Duplicate');
    await pressControls('Manage Sling (2)', 'Move to another bag', /^Bard,/);
    expect(stores.app.getState().toast?.message).toBe('Moved Sling (2) to Bard');
    await pressControls('Manage Volley', 'Delete', 'Cancel', 'Manage Sling', 'Delete', 'Delete');
    await pressControls('Reorder', 'Move Volley up');
    expect(listNames()).toEqual([
      ['Ranger', 'Volley', 'Sling (3)'],
      ['Bard', 'Sling (2)'],
    ]);
  });

  test('shares a collection from its menu', async () => {
    const { services } = await renderWithPresets(<PresetManager />);
    await pressControls('Bags', 'Manage Ranger', 'Share');
    expect(services.fileTransfer.exportTextFile).toHaveBeenCalledWith(
      'tumblewick-bag-ranger.json',
      expect.stringContaining('Volley'),
    );
  });

  test('creates, renames, reorders and deletes collections', async () => {
    const { listNames } = await renderWithPresets(<PresetManager />);
    await pressControls('Bags', 'New bag');
    await typeText('Bag name', 'Monk');
    await pressControls('Save', 'Manage Monk', 'Move to top');
    expect(screen.getByText('2 rolls · In use')).toBeOnTheScreen();
    await pressControls('Manage Bard', 'Rename');
    await typeText('Bag name', 'Skald');
    await pressControls('Save', 'Manage Ranger', 'Delete');
    expect(screen.getByText(/also deletes the 2 saved rolls/)).toBeOnTheScreen();
    await pressControls('Delete', 'Rolls');
    expect(listNames()).toEqual([['Monk'], ['Skald']]);
    expect(screen.getByLabelText('Bag: Monk')).toBeOnTheScreen();
  });
});

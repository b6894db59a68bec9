import { fireEventAsync, screen } from '@testing-library/react-native';
import { Profiler, type ReactElement } from 'react';

import { EMPTY_POOL, formatFormula, type PresetCollection } from '@/core';
import { MemoryStorage } from '@test/MemoryStorage';
import { parsePool } from '@test/parsePool';
import { renderWithProviders } from '@test/renderWithProviders';

import { PresetGrid, PresetManager, PresetToolbar, SavePresetSheet } from '.';
import { PresetTile } from './panel/PresetTile';

const COLLECTIONS: PresetCollection[] = [
  {
    id: 'ranger',
    name: 'Ranger',
    presets: [
      {
        id: 'bow',
        name: 'Bow',
        formula: '1d20 + 1d4',
        outcomes: [{ min: 15, max: null, label: 'Hit' }],
      },
      { id: 'volley', name: 'Volley', formula: '60d6' },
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

describe('PresetGrid', () => {
  test('one press rolls a tile and records its name and outcome', async () => {
    const { stores } = await renderWithPresets(<PresetGrid />, [12, 3]);
    await pressControls('Bow, 1d20 + 1d4');
    expect(stores.history.getValue()).toMatchObject([
      { total: 15, presetName: 'Bow', outcomeLabel: 'Hit' },
    ]);
    expect(screen.getByRole('button', { name: 'Bow, 1d20 + 1d4, loaded' })).toBeOnTheScreen();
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

  test('a variation rolls without changing the preset', async () => {
    const { stores } = await renderWithPresets(<PresetGrid />, [2, 18, 1]);
    await fireEventAsync(screen.getByLabelText(/^Bow,/), 'longPress');
    await pressControls('Roll with advantage');
    expect(stores.history.getValue()).toMatchObject([
      { formula: '2d20kh1 + 1d4', total: 19, outcomeLabel: 'Hit' },
    ]);
    expect(stores.presets.getValue()).toEqual(COLLECTIONS);
  });

  test('doubled dice are named, skip the outcomes and show on the tile until its next roll', async () => {
    const { stores } = await renderWithPresets(<PresetGrid />, [12, 12, 3, 3, 12, 3]);
    await pressControls('Options for Bow', 'Roll with doubled dice', 'Bow, 2d20 + 2d4, loaded');
    const records = stores.history.getValue();
    expect(records.map(({ presetName, outcomeLabel }) => [presetName, outcomeLabel])).toEqual([
      ['Bow', 'Hit'],
      ['Bow · doubled', undefined],
    ]);
  });

  test('unused starters are offered while the collection holds only starters', async () => {
    await renderWithPresets(
      <>
        <PresetToolbar onManage={jest.fn()} />
        <PresetGrid />
      </>,
    );
    expect(screen.queryByLabelText(/^Add starter/)).toBeNull();
    await pressControls('Bag: Ranger', 'Bard', /^Add starter Damage/);
    expect(screen.getAllByTestId('preset-tile')).toHaveLength(1);
    expect(screen.getAllByLabelText(/^Add starter/)).toHaveLength(3);
  });

  test('the menu disables a variation past the dice limit, and loads without rolling', async () => {
    const { stores } = await renderWithPresets(<PresetGrid />);
    await pressControls('Options for Volley');
    expect(screen.queryByLabelText('Roll with advantage')).toBeNull();
    expect(screen.getByLabelText('Roll with doubled dice')).toBeDisabled();
    await pressControls('Load without rolling');
    expect(formatFormula(stores.pool.getState().pool)).toBe('60d6');
    expect(stores.history.getValue()).toEqual([]);
  });

  test('an empty collection offers starters', async () => {
    const { stores } = await renderWithPresets(
      <>
        <PresetToolbar onManage={jest.fn()} />
        <PresetGrid />
      </>,
    );
    await pressControls('Bag: Ranger', 'Bard', 'Add all starters');
    expect(screen.getAllByTestId('preset-tile')).toHaveLength(4);
    await pressControls(/^Risky move,/);
    expect(stores.history.getValue()[0].outcomeLabel).toMatch(/success|miss/i);
  });
});

describe('SavePresetSheet', () => {
  async function renderSheet(pool = EMPTY_POOL) {
    const callbacks = { onClose: jest.fn(), onSaved: jest.fn() };
    return {
      ...callbacks,
      ...(await renderWithPresets(<SavePresetSheet pool={pool} {...callbacks} />)),
    };
  }

  test('names each fault, then saves the canonical formula to the chosen collection', async () => {
    const { stores, onSaved } = await renderSheet();
    await pressControls('Add outcomes');
    await typeText('Formula', '3D6>5');
    await typeText('Outcomes', '1+ Hit\n3 Critical');
    await pressControls('Save');
    expect(screen.getByRole('alert', { name: 'Enter a name.' })).toBeOnTheScreen();
    expect(
      screen.getByRole('alert', { name: '“1+: Hit” and “3: Critical” overlap.' }),
    ).toBeOnTheScreen();
    expect(onSaved).not.toHaveBeenCalled();

    await typeText('Name', ' Taunt ');
    await typeText('Outcomes', '1+ Hit');
    await pressControls('Use 3d6>=5', 'Bag: Ranger', 'Bard');
    await fireEventAsync(screen.getByTestId('preset-name-input'), 'submitEditing');
    expect(stores.presets.getValue()[1].presets).toMatchObject([
      { name: 'Taunt', formula: '3d6>=5', outcomes: [{ min: 1, max: null, label: 'Hit' }] },
    ]);
    expect(onSaved).toHaveBeenCalledTimes(1);
    expect(stores.app.getState().toast).toEqual({ message: 'Saved to Bard' });
  });

  test('asks before discarding typed text', async () => {
    const { onClose } = await renderSheet(parsePool('2d6'));
    await typeText('Name', 'Taunt');
    await pressControls('Close', 'Cancel');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Taunt');
    expect(onClose).not.toHaveBeenCalled();
    await pressControls('Close', 'Discard');
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('PresetManager', () => {
  test('edits, duplicates, moves, deletes and reorders presets', async () => {
    const { stores, listNames } = await renderWithPresets(<PresetManager />);
    await pressControls('Bow');
    expect(screen.getByLabelText('Outcomes')).toHaveDisplayValue('15+: Hit');
    await typeText('Name', 'Sling');
    await typeText('Outcomes', '');
    await pressControls('Save', 'Manage Sling', 'Duplicate', 'Manage Sling', 'Duplicate');
    expect(stores.presets.getValue()[0].presets[0]).not.toHaveProperty('outcomes');
    await pressControls('Manage Sling (2)', 'Move to another bag', 'Bard');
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

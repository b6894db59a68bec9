/** Every screen and sheet, with the taps that reach it from a new launch. */
import { expect, type Locator, type Page } from '@playwright/test';

import type { PresetCollection } from '@/core';
import { parsePool } from '@test/parsePool';
import { createPlainHistory } from '@test/recordFactories';

import { openApp, scriptDieValues } from './app';

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'switch', 'tab'] as const;
const QUIET_DURATION_MS = 100;

const COLLECTIONS: PresetCollection[] = [
  {
    id: 'mira',
    name: 'Mira',
    presets: [
      {
        id: 'attack',
        name: 'Attack',
        formula: '1d20 + @str vs 5',
        outcomeRules: 'success when margin >= 0: Hit\nfailure when margin < 0: Miss',
        steps: [
          { name: 'Damage', formula: '1d8 + @str' },
          { name: 'Poison', formula: '1d4' },
        ],
      },
      { id: 'volley', name: 'Volley', formula: '(@shots)d6>=4' },
      {
        id: 'encounter',
        name: 'Encounter',
        formula: '1d6',
        outcomes: [{ min: 1, max: 6, label: '2d4 wolves' }],
      },
    ],
    variables: [
      { name: 'str', value: 4 },
      { name: 'shots', value: 3, isPrompted: true },
    ],
    bonuses: [{ id: 'blessed', name: 'Blessed', formula: '1d4', scope: 'd20' }],
  },
  { id: 'spare', name: 'Spare', presets: [] },
];

/** The names of the controls to press. A string matches the start of a name. */
export type Path = readonly (string | RegExp)[];

const TILE_MENU = ['All saved rolls', 'Options for Attack'];
const MANAGER = ['Bag: ', 'Manage'];

export const SURFACE_GROUPS: Record<string, { settings: object; paths: Record<string, Path> }> = {
  'Roll with an empty pool': {
    settings: {},
    paths: {
      'quick dice': [],
      'quick roll': ['Roll a D20'],
      'custom dice': ['Custom'],
      'new custom die': ['Custom', /^Add$/],
      'custom die deletion': ['Custom', 'Delete D7'],
    },
  },
  'Roll with a pool': {
    settings: { lastPool: parsePool('3d6>=4') },
    paths: {
      'rolled pool': [/^Roll$/],
      details: [/^Roll$/, /Details/],
      'next target': [/^Roll$/, /Details/, 'Roll the'],
      odds: [/odds/i],
      target: ['Target'],
      group: [/^Edit 3×D6/],
      formula: ['Type a formula'],
      'second keypad page': ['Type a formula', 'Rules'],
    },
  },
  'saved rolls': {
    settings: { panelView: 'presets', activeCollectionId: 'mira' },
    paths: {
      'roll with a next step': ['Attack'],
      prompt: ['Volley'],
      search: ['All saved rolls'],
      'tile menu': TILE_MENU,
      stats: ['Stats'],
      'stat editor': ['Stats', 'Add stat'],
      bonuses: ['Bag: ', 'Bonuses'],
      'bonus editor': ['Bag: ', 'Bonuses', 'Add bonus'],
    },
  },
  'editors and bags': {
    settings: { panelView: 'presets', activeCollectionId: 'mira' },
    paths: {
      'roll editor': [...TILE_MENU, 'Edit'],
      'step editor': [...TILE_MENU, 'Edit', /Damage/],
      'rule sets': [...TILE_MENU, 'Edit', 'Your own rules'],
      bags: ['Bag: '],
      'new bag': ['Bag: ', 'New bag'],
      manager: MANAGER,
      'manager menu': [...MANAGER, 'Manage Attack'],
      reordering: [...MANAGER, 'Reorder'],
      'bag menu': [...MANAGER, 'Bags', 'Manage Spare'],
    },
  },
  'an empty bag': {
    settings: { panelView: 'presets', activeCollectionId: 'spare' },
    paths: {
      'empty bag': [],
      'starter bags': ['Choose a starter bag'],
    },
  },
  'History and Settings': {
    settings: {},
    paths: {
      history: ['History', '1d6'],
      'undo toast': ['History', '1d6', /^Delete$/],
      fairness: ['History', 'Fairness'],
      settings: ['Settings'],
      'how to': ['Settings', 'How to'],
      'share a bag': ['Settings', 'Share a bag'],
      import: ['Settings', 'Import a file'],
      'data deletion': ['Settings', 'Delete all local data'],
    },
  },
};

/** Lists the enabled controls of the top sheet, or of the screen if none is open. */
export async function getControls(page: Page, name?: RegExp): Promise<Locator> {
  const dialogs = page.locator('[aria-modal]');
  const scope = (await dialogs.count()) > 0 ? dialogs.last() : page;
  return CONTROL_ROLES.map((role) => scope.getByRole(role, { name, disabled: false })).reduce(
    (controls, roleControls) => controls.or(roleControls),
  );
}

export async function openSeededApp(page: Page, settings: object) {
  page.on('filechooser', (chooser) => chooser.setFiles('test/fixtures/backupVersion1.json'));
  await scriptDieValues(page, [6, 2, 5]);
  await openApp(page, {
    settings: {
      animation: false,
      sound: false,
      recentTargets: [{ value: 12, comparison: '>=' }],
      ...settings,
    },
    dieTypes: [{ id: 'a', sides: 7, label: 'Week', isCustom: true, createdAt: '2027-01-01' }],
    presets: COLLECTIONS,
    rolls: createPlainHistory('roll', 2),
  });
}

/** Restarts the app on the data that `openSeededApp` stored. */
export async function resetApp(page: Page) {
  await page.evaluate(() => sessionStorage.clear());
  await page.reload();
  await page.getByTestId('roll-button').waitFor();
}

export function createNamePattern(name: Path[number]): RegExp {
  return typeof name === 'string' ? new RegExp(`^${name}`) : name;
}

export async function followPath(page: Page, path: Path) {
  for (const name of path) {
    const pattern = createNamePattern(name);
    // The scope changes once a lazy sheet has loaded.
    await expect
      .poll(async () => (await getControls(page, pattern)).count(), {
        message: String(pattern),
        intervals: [20],
      })
      .toBeGreaterThan(0);
    await (await getControls(page, pattern)).first().press('Enter');
  }
  await waitUntilStable(page);
}

/** Resolves once the page has not changed for `QUIET_DURATION_MS`. */
async function waitUntilStable(page: Page) {
  await page.evaluate(
    (durationMs) =>
      new Promise((resolve) => {
        let timeoutId = setTimeout(resolve, durationMs);
        new MutationObserver(() => {
          clearTimeout(timeoutId);
          timeoutId = setTimeout(resolve, durationMs);
        }).observe(document.body, { subtree: true, childList: true });
      }),
    QUIET_DURATION_MS,
  );
}

/** Every screen and sheet, with the steps that reach it from a new launch. */
import type { PresetCollection } from '@/core';

import { parsePool } from './parsePool';
import { createPlainHistory } from './recordFactories';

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
    bonuses: [
      { id: 'blessed', name: 'Blessed', formula: '1d4', scope: 'd20' },
      { id: 'aim', name: 'Aim', formula: '+2', scope: 'd20' },
    ],
  },
  { id: 'spare', name: 'Spare', presets: [] },
];

/** A string matches the start of a name. */
type ControlName = string | RegExp;

interface TextEntry {
  fieldLabel: string;
  text: string;
}

/** The controls to press and the fields to fill. */
export type Path = readonly (ControlName | TextEntry)[];

export interface SurfaceGroup {
  settings?: object;
  /** The file that an import picks. By default it is a valid backup. */
  importPath?: string;
  /** A storage key whose reads throw. */
  failingKey?: string;
  paths: Record<string, Path>;
}

const MIRA_SETTINGS = { panelView: 'presets', activeCollectionId: 'mira' };
const TILE_MENU = ['All saved rolls', 'Options for Attack'];
const EDITOR = [...TILE_MENU, 'Edit'];
const MANAGER = ['Bag: ', 'Manage'];
const BAG_MENU = [...MANAGER, 'Bags', 'Manage Spare'];

export const SURFACE_GROUPS: Record<string, SurfaceGroup> = {
  'Roll with an empty pool': {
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
  'Roll with a pool of large dice': {
    settings: { lastPool: parsePool('3d100>=4') },
    paths: { 'typed next target': [/^Roll$/, /Details/, 'Roll the'] },
  },
  'saved rolls': {
    settings: MIRA_SETTINGS,
    paths: {
      'roll with a next step': ['Attack'],
      'late bonus': ['Attack', /Details/],
      prompt: ['Volley'],
      search: ['All saved rolls'],
      'tile menu': TILE_MENU,
      stats: ['Stats'],
      'stat editor': ['Stats', 'Add stat'],
      bonuses: ['Bag: ', 'Bonuses'],
      'bonus editor': ['Bag: ', 'Bonuses', 'Add bonus'],
    },
  },
  'a new saved roll': {
    settings: { lastPool: parsePool('1d4') },
    paths: {
      'new roll': ['Save this roll'],
      'table reading choice': [
        'Save this roll',
        'Add outcomes',
        { fieldLabel: 'Outcomes', text: 'Axe\nBow' },
      ],
      'built-in rules': ['Save this roll', 'Read the result as', 'Attack'],
      'rule text editor': [
        'Save this roll',
        'Read the result as',
        'Attack',
        'Customize',
        { fieldLabel: 'Rules', text: 'success when' },
      ],
      'discard confirmation': ['Save this roll', { fieldLabel: 'Name', text: 'Dagger' }, 'Close'],
    },
  },
  editors: {
    settings: MIRA_SETTINGS,
    paths: {
      'roll editor': EDITOR,
      'step editor': [...EDITOR, /Damage/],
      'step removal': [...EDITOR, 'Remove Damage'],
      'rule sets': [...EDITOR, 'Your own rules'],
      'rule replacement': [...EDITOR, 'Your own rules', 'The total'],
    },
  },
  bags: {
    settings: MIRA_SETTINGS,
    paths: {
      bags: ['Bag: '],
      'new bag': ['Bag: ', 'New bag'],
      manager: MANAGER,
      'manager menu': [...MANAGER, 'Manage Attack'],
      'move to bag': [...MANAGER, 'Manage Attack', 'Move to another bag'],
      'roll deletion': [...MANAGER, 'Manage Attack', 'Delete'],
      reordering: [...MANAGER, 'Reorder'],
      'bag menu': BAG_MENU,
      'rename bag': [...BAG_MENU, 'Rename'],
      'bag deletion': [...BAG_MENU, 'Delete'],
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
    paths: {
      history: ['History', '1d6'],
      'undo toast': ['History', '1d6', /^Delete$/],
      'history deletion': ['History', 'Clear all'],
      fairness: ['History', 'Fairness'],
      settings: ['Settings'],
      'how to': ['Settings', 'How to'],
      'share a bag': ['Settings', 'Share a bag'],
      import: ['Settings', 'Import a file'],
      'data deletion': ['Settings', 'Delete all local data'],
      'custom dice deletion': ['Settings', 'Delete custom dice'],
      'saved rolls deletion': ['Settings', 'Delete saved rolls'],
      'settings reset': ['Settings', 'Reset settings'],
    },
  },
  'backup errors': {
    importPath: 'test/fixtures/notation.json',
    failingKey: 'rolls',
    paths: {
      'refused import': ['Settings', 'Import a file'],
      'incomplete export': ['Settings', 'Export all data'],
    },
  },
};

export function createStoredValues({ settings }: SurfaceGroup) {
  return {
    settings: {
      animation: false,
      dice3d: false,
      sound: false,
      recentTargets: [{ value: 12, comparison: '>=' }],
      ...settings,
    },
    dieTypes: [{ id: 'a', sides: 7, label: 'Week', isCustom: true, createdAt: '2027-01-01' }],
    presets: COLLECTIONS,
    rolls: createPlainHistory('roll', 2),
  };
}

export function isTextEntry(step: Path[number]): step is TextEntry {
  return typeof step === 'object' && 'text' in step;
}

export function createNamePattern(name: ControlName): RegExp {
  return typeof name === 'string' ? new RegExp(`^${name}`) : name;
}

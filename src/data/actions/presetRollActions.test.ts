import type { Bonus, Preset, PresetStep } from '@/core';
import { getRuleSet } from '@/core/outcomes/ruleSets';
import {
  createPresetApp,
  findPendingPromptError,
  listRolledFormulas,
  restartApp,
} from '@test/presetApp';

const DAMAGE: PresetStep = { name: 'Damage', formula: '1d6 + 2', onCritical: 'doubleDice' };
const BONUSES: Bonus[] = [
  { id: 'bless', name: 'Blessed', formula: '+1d4', scope: 'd20', isPersistent: true },
  { id: 'smite', name: 'Smite', formula: '2d8[radiant]', scope: 'other' },
  { id: 'die', name: '+1 die', formula: '+1d6', scope: 'all' },
];

function createAttack(formula: string, ...steps: PresetStep[]): Preset {
  return { id: 'roll', name: 'Attack', formula, outcomeRules: getRuleSet('attack').text, steps };
}

describe('steps', () => {
  it('doubles the dice of a step and its bonuses after a critical', async () => {
    const presets = [createAttack('1d20 + 7', DAMAGE)];
    const app = await createPresetApp({ presets, bonuses: BONUSES }, [20, 3, 1, 2, 3, 4, 5, 6]);
    app.actions.toggleBonus('bless');
    app.actions.toggleBonus('smite');
    app.actions.rollPreset('roll');
    app.actions.rollNextStep();
    app.actions.rollNextStep();
    const [damage, attack, ...others] = (await restartApp(app)).stores.history.getValue();
    expect(others).toEqual([]);
    expect(attack).toMatchObject({ total: 30, grade: 'critical', bonusNames: ['Blessed'] });
    expect(damage).toMatchObject({
      formula: '2d6 + 4d8[radiant] + 2',
      total: 23,
      stepName: 'Damage',
      previousRecordId: attack.id,
      criticalEffect: 'doubleDice',
      bonusNames: ['Smite'],
    });
    expect(app.stores.settings.getValue().activeBonusIds).toEqual(['bless']);
  });

  // The attacks are a critical hit, two hits and a miss.
  it.each<[Partial<PresetStep>, string[]]>([
    [{ per: 'success' }, ['4d6 + 6']],
    [{ per: 'success', onCritical: undefined }, ['3d6 + 6']],
    [{ per: 'success', onCritical: 'doubleTotal' }, ['2d6 + (1d6 + 2) * 2 + 4']],
    [{ per: 'failure' }, ['1d6 + 2']],
    [{}, ['1d6 + 2']],
    [{ per: 'success', formula: '2d6kh1' }, ['4d6kh2', '2d6kh1', '2d6kh1']],
    [
      { per: 'success', formula: '1d20 vs 9', onCritical: undefined },
      ['1d20 vs 9', '1d20 vs 9', '1d20 vs 9'],
    ],
  ])('rolls the step %j after four attacks as %j', async (changes, expectedFormulas) => {
    const presets = [createAttack('4x 1d20 + 4 vs 18', { ...DAMAGE, ...changes })];
    const app = await createPresetApp({ presets }, [14, 20, 13, 19, ...Array<number>(8).fill(1)]);
    app.actions.rollPreset('roll');
    app.actions.rollNextStep();
    expect(listRolledFormulas(await restartApp(app)).slice(4)).toEqual(expectedFormulas);
  });

  it('takes the dice of each step from the successful or failed dice before it', async () => {
    const steps: PresetStep[] = [
      { name: 'Wound', formula: '1d6>=4', per: 'success' },
      { name: 'Damage', formula: '1d4', per: 'failure' },
    ];
    const presets = [{ id: 'roll', name: 'Hit', formula: '5d6>=3', steps }];
    const app = await createPresetApp({ presets }, [1, 3, 6, 2, 4, 4, 3, 1, 2, 2]);
    app.actions.rollPreset('roll');
    app.actions.rollNextStep();
    app.actions.rollNextStep();
    expect(listRolledFormulas(app)).toEqual(['5d6>=3', '3d6>=4', '2d4']);
  });

  it.each([
    ['2x 1d20 vs 18', '1d6', 'No successes'],
    ['2x 1d20', '1d6', 'Set a target'],
    ['2x 1d20 vs 5', '60d6', '100 dice'],
  ])('refuses a step after %s with the formula %s: %s', async (formula, stepFormula, message) => {
    const presets = [createAttack(formula, { ...DAMAGE, formula: stepFormula, per: 'success' })];
    const app = await createPresetApp({ presets }, [9, 9]);
    app.actions.rollPreset('roll');
    app.actions.rollNextStep();
    expect(app.stores.history.getValue()).toHaveLength(2);
    expect(app.stores.app.getState().toast?.message).toContain(message);
  });

  it('repeats the step from the stage and the first roll from the Roll button', async () => {
    const app = await createPresetApp(
      { presets: [createAttack('1d20', DAMAGE)] },
      [20, 1, 1, 1, 1, 5],
    );
    app.actions.rollPreset('roll');
    app.actions.rollNextStep();
    app.actions.rollStageDice();
    app.actions.rollPanelSelection();
    expect(listRolledFormulas(app)).toEqual(['1d20', '2d6 + 2', '2d6 + 2', '1d20']);
  });
});

describe('bonuses', () => {
  const presets: Preset[] = [
    { id: 'pool', name: 'Pool', formula: '8d6>=5' },
    { id: 'check', name: 'Check', formula: '1d20 + 1' },
    { id: 'table', name: 'Table', formula: '1d20', outcomes: [{ min: 1, max: 20, label: 'Rain' }] },
  ];

  it('stay on through a random table, and join a group with rules once', async () => {
    const app = await createPresetApp({ presets, bonuses: BONUSES });
    app.actions.toggleBonus('die');
    for (const id of ['table', 'pool', 'pool']) app.actions.rollPreset(id);
    expect(listRolledFormulas(app)).toEqual(['1d20', '9d6>=5', '8d6>=5']);
  });

  it.each([
    ['1d6>=4', undefined, '4d6>=4'],
    ['1d6>=4', 'doubleDice', '8d6>=4'],
    ['1d8', undefined, '3d8 + 3d6'],
  ] as const)(
    'make the step %s with onCritical %s roll %s after 3 successes',
    async (formula, onCritical, expectedFormula) => {
      const steps: PresetStep[] = [{ name: 'Wound', formula, per: 'success', onCritical }];
      const outcomeRules = 'critical when total = 3: All hit';
      const volley = { id: 'roll', name: 'Hit', formula: '3d6>=3', outcomeRules, steps };
      const dieValues = Array<number>(11).fill(3);
      const app = await createPresetApp({ presets: [volley], bonuses: BONUSES }, dieValues);
      app.actions.rollPreset('roll');
      app.actions.toggleBonus('die');
      app.actions.rollNextStep();
      expect(listRolledFormulas(app)).toEqual(['3d6>=3', expectedFormula]);
    },
  );

  it('count successes in a pool whose only group has another label', async () => {
    const riskPool = { id: 'roll', name: 'Test', formula: '2d6>=4[risk] vs 3' };
    const app = await createPresetApp({ presets: [riskPool], bonuses: BONUSES }, [4, 1, 6]);
    app.actions.toggleBonus('die');
    app.actions.rollPreset('roll');
    expect(app.stores.history.getValue()).toMatchObject([
      { formula: '2d6>=4[risk] + 1d6>=4 vs 3', total: 2, grade: 'failure' },
    ]);
  });

  it('include advantage, which the next D20 roll consumes', async () => {
    const app = await createPresetApp({ presets, bonuses: BONUSES });
    app.actions.togglePresetD20Mode('advantage');
    app.actions.toggleBonus('bless');
    for (const id of ['table', 'pool', 'check', 'check']) app.actions.rollPreset(id);
    expect(listRolledFormulas(app)).toEqual([
      '1d20',
      '8d6>=5',
      '2d20kh1 + 1d4 + 1',
      '1d20 + 1d4 + 1',
    ]);
  });
});

test('a prompted variable is asked once per chain, and again after an invalid value', async () => {
  const app = await createPresetApp({
    presets: [
      {
        id: 'roll',
        name: 'Roll',
        formula: '(@dice)d6',
        steps: [{ name: 'Next', formula: '(@dice)d4' }],
      },
    ],
    variables: [{ name: 'dice', value: 2, isPrompted: true }],
  });
  app.actions.rollPreset('roll');
  app.actions.submitPrompt(101);
  expect(findPendingPromptError(app, 101)).toContain('100');
  expect(app.stores.presets.getValue()[0].variables?.[0].value).toBe(2);
  app.actions.submitPrompt(5);
  app.actions.submitPrompt(5);
  app.actions.rollNextStep();
  app.actions.rollPanelSelection();
  expect(listRolledFormulas(app)).toEqual(['5d6', '5d4', '5d6']);
});

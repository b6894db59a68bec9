import { computeOutcomeOdds, findNameError, type RollRequest } from '@/core';
import { createPresetApp, findPendingPromptError, restartApp } from '@test/presetApp';

import { COLLECTION_TEMPLATES } from '.';
import { RISK_DICE_TEMPLATE } from './poolTemplates';

describe.each(COLLECTION_TEMPLATES)('the template $name', (template) => {
  async function createApp() {
    const app = await createPresetApp({});
    app.actions.addCollectionFromTemplate(template, 'bag');
    return restartApp(app);
  }

  it('is stored whole, with new ids', async () => {
    const [{ presets, variables, bonuses = [] }] = (await createApp()).stores.presets.getValue();
    const omitId = (item: object) => ({ ...item, id: undefined });
    expect(findNameError(template.name)).toBeNull();
    expect(presets.map(omitId)).toEqual(template.presets.map(omitId));
    expect(bonuses.map(omitId)).toEqual((template.bonuses ?? []).map(omitId));
    expect(variables).toEqual(template.variables);
    expect(presets[0].id).not.toBe(template.presets[0].id);
  });

  it.each([false, true])(
    'rolls and has odds for every step; with all bonuses: %s',
    async (hasBonuses) => {
      const { actions, stores } = await createApp();
      const [{ presets, bonuses = [] }] = stores.presets.getValue();
      const requests: RollRequest[] = [];
      for (const { id, steps = [] } of presets) {
        for (const stepIndex of [undefined, ...steps.keys()]) {
          if (hasBonuses)
            actions.updateSettings({ activeBonusIds: bonuses.map((bonus) => bonus.id) });
          actions.rollPreset(id, { stepIndex });
          actions.submitPrompt(6);
          const request = stores.stage.getState().roll?.request;
          expect(stores.app.getState().toast).toBeNull();
          expect([request?.source.presetId, request?.source.stepIndex]).toEqual([id, stepIndex]);
          if (request) requests.push(request);
        }
      }
      for (const { pool, outcomeRules = [] } of requests) {
        const odds = await computeOutcomeOdds(pool, outcomeRules);
        expect(odds?.distribution.probabilities.reduce((sum, value) => sum + value)).toBeCloseTo(
          1,
          8,
        );
      }
    },
  );
});

test('a pool that is smaller than its risk dice is refused with both values', async () => {
  const app = await createPresetApp(RISK_DICE_TEMPLATE);
  app.actions.saveVariable('bag', { name: 'risk', value: 3 }, 'risk');
  app.actions.rollPreset(RISK_DICE_TEMPLATE.presets[0].id);
  app.actions.submitPrompt(2);
  expect(findPendingPromptError(app, 2)).toBe(
    'A group needs at least 1 die. In (@dice - @risk)d10>=6, dice is 2 and risk is 3.',
  );
});

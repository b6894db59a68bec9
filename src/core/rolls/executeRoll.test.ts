import { parsePool } from '@test/parsePool';
import { ScriptedRandomSource } from '@test/randomSources';

import { executeRoll } from './executeRoll';

test.each([
  [3, { grade: 'failure', label: 'Wolves' }],
  [6, { grade: 'success', label: 'Success' }],
])(
  'a target grades a table roll of %i and keeps the label of its row',
  (value, expectedOutcome) => {
    const outcomes = [{ min: 1, max: 3, label: 'Wolves' }];
    const request = { pool: parsePool('1d6 vs 4'), source: {}, outcomes };
    const [entry] = executeRoll(request, new ScriptedRandomSource([value]));
    expect(entry.outcome).toMatchObject(expectedOutcome);
  },
);

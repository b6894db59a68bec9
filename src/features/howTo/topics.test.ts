import { formatFormula, parseNotation } from '@/core';

import { HOW_TO_TOPICS } from './topics';

it.each(HOW_TO_TOPICS.flatMap(({ examples }) => examples))(
  'the example $formula is a canonical formula',
  ({ formula }) => {
    const result = parseNotation(formula);
    expect(result.ok && formatFormula(result.pool)).toBe(formula);
  },
);

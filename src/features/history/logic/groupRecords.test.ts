import { createPlainRecord, getIds } from '@test/recordFactories';

import { groupRecords } from './groupRecords';

/** `a2` is repetition 2 of a roll of three; an id without a digit is a single roll. */
function createRecords(ids: string) {
  return ids.split(' ').map((id) => ({
    ...createPlainRecord(id),
    ...(id.length > 1 && { repetition: { index: Number(id[1]), count: 3 } }),
  }));
}

it.each([
  ['x y', [['x'], ['y']]],
  ['x a2 a1 a0 y', [['x'], ['a0', 'a1', 'a2'], ['y']]],
  [
    'b0 b1 b2 a0 a1 a2',
    [
      ['b0', 'b1', 'b2'],
      ['a0', 'a1', 'a2'],
    ],
  ],
  ['x a2 a1', [['x'], ['a1', 'a2']]],
])('groups %s', (ids, expectedGroups) => {
  expect(groupRecords(createRecords(ids)).map(getIds)).toEqual(expectedGroups);
});

it('keeps the remaining repetitions of two rolls apart', () => {
  const [newer, older] = createRecords('b2 a1');
  const records = [{ ...newer, createdAt: '2027-02-01T00:00:00.000Z' }, older];
  expect(groupRecords(records).map(getIds)).toEqual([['b2'], ['a1']]);
});

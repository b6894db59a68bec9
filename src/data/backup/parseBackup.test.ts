import fc from 'fast-check';

import { isObject } from '@/core/guards';
import { createBackupText, STORED_VALUES } from '@test/backupActions';
import backupFixture from '@test/fixtures/backupVersion1.json';
import { PROPERTY_OPTIONS } from '@test/poolArbitraries';

import { BackupError, serializeBackup } from './backupFormat';
import { parseBackup } from './parseBackup';

const { settings, dieTypes, presets, rolls } = STORED_VALUES;
const INDENTED_TEXT = JSON.stringify(backupFixture, null, 4);

test.each([
  ['no whitespace', createBackupText()],
  ['a byte-order mark', `\uFEFF${INDENTED_TEXT}`],
  ['CRLF line ends', `${INDENTED_TEXT}\n`.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(backupFixture, null, '\t')],
  ['an unknown field', createBackupText({ comment: 'From the old phone' })],
  [
    'reversed keys',
    JSON.stringify(backupFixture, (_, value: unknown) =>
      isObject(value) ? Object.fromEntries(Object.entries(value).reverse()) : value,
    ),
  ],
])('the version-1 fixture parses with %s', (_, text) => {
  expect(parseBackup(text)).toEqual({
    kind: 'full',
    exportedAt: backupFixture.exportedAt,
    ...STORED_VALUES,
  });
});

test.each([
  [' \n', 'is empty'],
  ['name,formula\nAttack,1d20', "isn't a Tumblewick file"],
  ['{"name":"another-app","version":1}', "isn't a Tumblewick file"],
  ['[]', "isn't a Tumblewick file"],
  ['null', "isn't a Tumblewick file"],
  ['{"format":"tumblewick","version":3}', 'newer version'],
])('the text %j is refused with "%s"', (text, expectedMessage) => {
  expect(() => parseBackup(text)).toThrow(expectedMessage);
});

test('a file truncated at any length is refused as incomplete', () => {
  const text = createBackupText();
  for (let length = 1; length < text.length; length += 37) {
    expect(() => parseBackup(text.slice(0, length))).toThrow('incomplete');
  }
});

const replaceLists = (lists: object) => ({ presets: [{ ...presets[0], ...lists }] });
const replacePresets = (items: unknown) => replaceLists({ presets: items });
const [preset] = presets[0].presets;

test.each<[string, object]>([
  ['its version number', { version: '1' }],
  ['its kind', { kind: 'other' }],
  ['its export date', { exportedAt: 'yesterday' }],
  ['its settings', { settings: undefined }],
  ['the setting “theme”', { settings: { ...settings, theme: 'blue' } }],
  ['the setting “sound”', { settings: { ...settings, sound: 'false' } }],
  ['its dice pool', { settings: { ...settings, lastPool: { groups: [] } } }],
  ['its custom dice', { dieTypes: {} }],
  ['custom die 2', { dieTypes: [dieTypes[0], { ...dieTypes[1], sides: 1001 }] }],
  ['custom die 2 repeats', { dieTypes: [dieTypes[0], { ...dieTypes[0], id: 'other' }] }],
  ['its history', { rolls: undefined }],
  ['roll 2 of its history', { rolls: [rolls[0], { ...rolls[1], total: 18 }] }],
  ['roll 1 of its history', { rolls: [{ ...rolls[0], presetName: 7 }] }],
  ['roll 2 of its history repeats', { rolls: [rolls[0], rolls[0]] }],
  ['stat “str” in “Friday game”', replaceLists({ variables: [{ name: 'str', value: '3' }] })],
  [
    'stat “STR” in “Friday game” repeats',
    replaceLists({ variables: ['str', 'STR'].map((name) => ({ name, value: 1 })) }),
  ],
  ['the bonuses in “Friday game”', replaceLists({ bonuses: {} })],
  [
    'saved roll “Encounter” in “Friday game”',
    replacePresets([{ ...preset, steps: [{ ...preset, per: 'die' }] }]),
  ],
  ['bag 1', { presets: [{ ...presets[0], name: '' }] }],
  ['the saved rolls in “Friday game”', replacePresets(null)],
  ['saved roll “Encounter” in “Friday game”', replacePresets([{ ...preset, formula: '1d1' }])],
  ['saved roll 1 in “Friday game”', replacePresets([{ ...preset, name: 'n'.repeat(5000) }])],
  ['saved roll “Encounter” in “Friday game” repeats', replacePresets([preset, preset])],
])('a damaged file is refused with "%s"', (expectedSubject, fields) => {
  expect(() => parseBackup(createBackupText(fields))).toThrow(`damaged: ${expectedSubject}`);
});

test('with any one value replaced, a file is refused or gives data that imports again', () => {
  let valueCount = 0;
  JSON.stringify(backupFixture, (_, value: unknown) => {
    valueCount++;
    return value;
  });
  const replacement = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.integer({ min: -2, max: 1001 }));
  fc.assert(
    fc.property(fc.nat(valueCount - 1), replacement, (replacedIndex, newValue) => {
      let index = 0;
      const text = JSON.stringify(backupFixture, (_, value: unknown) =>
        index++ === replacedIndex ? newValue : value,
      );
      let backup;
      try {
        backup = parseBackup(text);
      } catch (error) {
        expect(error).toBeInstanceOf(BackupError);
        return;
      }
      expect(parseBackup(serializeBackup(backup))).toEqual(backup);
    }),
    PROPERTY_OPTIONS,
  );
});

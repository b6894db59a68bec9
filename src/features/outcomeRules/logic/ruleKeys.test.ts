import { insertRuleKey, LINE_KEYS, METRIC_KEYS } from './ruleKeys';

test.each([
  ['|', 'success when', 'success when |'],
  ['failure: Mi|ss\nadd: 1', 'note when', 'failure: Miss\nnote when |\nadd: 1'],
  ['success when|', 'total', 'success when total |'],
  ['success: By {|}', 'margin', 'success: By {margin|}'],
])('%j with the key "%s" is %j', (markedText, keyText, expected) => {
  const index = markedText.indexOf('|');
  const [key] = [...LINE_KEYS, ...METRIC_KEYS].filter(({ text }) => text === keyText);
  const { text, caretIndex } = insertRuleKey(
    markedText.replace('|', ''),
    { start: index, end: index },
    key,
  );
  expect(`${text.slice(0, caretIndex)}|${text.slice(caretIndex)}`).toBe(expected);
});

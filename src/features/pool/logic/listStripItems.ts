import {
  listGroupIndices,
  listPoolTerms,
  type Expression,
  type Pool,
  type Selection,
  type SumTerm,
} from '@/core';

/** A group's chip, or the text between two chips. */
export type StripItem = { groupIndex: number; isSubtracted: boolean } | string;

function describeSelection({ keepHighest, keepLowest, dropHighest, dropLowest }: Selection) {
  if (keepHighest) return `Best ${keepHighest} of`;
  if (keepLowest) return `Worst ${keepLowest} of`;
  const parts = [dropHighest && `best ${dropHighest}`, dropLowest && `worst ${dropLowest}`];
  return `Drop ${parts.filter(Boolean).join(', ')} of`;
}

function isChip(node: Expression): boolean {
  return node.kind === 'group' || (node.kind === 'label' && node.operand.kind === 'group');
}

/** Returns the items of an operand, in parentheses unless it is a single chip or constant. */
function listOperandItems(node: Expression): StripItem[] {
  const items = listNodeItems(node, true);
  return items.length > 1 ? ['(', ...items, ')'] : items;
}

/** A chip carries its own minus sign. `omitsPlus` leaves out the plus between two chips. */
function listSumItems(terms: readonly SumTerm[], omitsPlus: boolean): StripItem[] {
  return terms.flatMap(({ sign, operand }, termIndex): StripItem[] => {
    if (sign < 0) {
      return isChip(operand)
        ? [{ groupIndex: listGroupIndices(operand)[0], isSubtracted: true }]
        : ['−', ...listOperandItems(operand)];
    }
    const items = listNodeItems(operand, terms.length === 1);
    if (termIndex === 0) return items;
    const isBetweenChips = isChip(operand) && isChip(terms[termIndex - 1].operand);
    return omitsPlus && isBetweenChips ? items : ['+', ...items];
  });
}

/** `isDelimited` is true when no sibling term could be mistaken for a member of a set. */
function listNodeItems(node: Expression, isDelimited: boolean): StripItem[] {
  switch (node.kind) {
    case 'group':
      return [{ groupIndex: node.groupIndex, isSubtracted: false }];
    case 'constant':
      return [`${node.value}`];
    case 'sum':
      return listSumItems(node.terms, false);
    case 'label':
      // A chip shows the label of its group.
      return node.operand.kind === 'constant'
        ? [`${node.operand.value} ${node.label}`]
        : listNodeItems(node.operand, isDelimited);
    case 'scale':
      // A prefix stays in view when the chips overflow the strip.
      return [
        node.operator === '*' ? `${node.factor} ×` : `1/${node.factor} of`,
        ...listOperandItems(node.operand),
      ];
    default: {
      const items = node.members.flatMap((member, memberIndex) => [
        ...(memberIndex > 0 && !node.members.every(isChip) ? [','] : []),
        ...listNodeItems(member, false),
      ]);
      return [describeSelection(node.selection), ...(isDelimited ? items : ['(', ...items, ')'])];
    }
  }
}

/**
 * Returns the chips of `pool` in reading order, with the arithmetic around them. The modifier and a
 * constant target are omitted, because each has its own control.
 */
export function listStripItems(pool: Pool): StripItem[] {
  const { target } = pool;
  const items = listSumItems(listPoolTerms({ ...pool, modifier: 0 }), true);
  if (target && listGroupIndices(target.expression).length > 0) {
    items.push(
      target.comparison === '<=' ? 'vs ≤' : 'vs',
      ...listNodeItems(target.expression, true),
    );
  }
  return items.reduce<StripItem[]>((merged, item) => {
    const lastItem = merged.at(-1);
    return typeof item === 'string' && typeof lastItem === 'string'
      ? [...merged.slice(0, -1), `${lastItem} ${item}`]
      : [...merged, item];
  }, []);
}

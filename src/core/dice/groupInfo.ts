/** What the expression trees say about each group and label. */
import { listChildren } from './expression';
import type { Expression, Pool } from './types';

export interface GroupInfo {
  /** The label on the group or on a term around it, as `listLabels` spells it. */
  label: string | null;
  /** Indexes `listLabels(pool)` and `RollResult.subtotals`. */
  labelIndex: number | null;
  /** True for a group after `vs`. */
  isTarget: boolean;
}

/** Labels match without regard to letter case. */
export function isSameLabel(left: string | null, right: string | null): boolean {
  if (left === right) return true;
  return left?.length === right?.length && left?.toLowerCase() === right?.toLowerCase();
}

/** Labels do not nest, so the search ends at each one. */
function collectLabels(node: Expression, labels: string[]): void {
  if (node.kind === 'label') {
    if (!labels.some((label) => isSameLabel(label, node.label))) labels.push(node.label);
  } else {
    for (const child of listChildren(node)) collectLabels(child, labels);
  }
}

/** Returns the first spelling of each distinct label, from left to right, the target's included. */
export function listLabels({ expression, target }: Pool): string[] {
  const labels: string[] = [];
  if (expression) collectLabels(expression, labels);
  if (target) collectLabels(target.expression, labels);
  return labels;
}

/** The result is parallel to `pool.groups`. */
export function listGroupInfo(pool: Pool): GroupInfo[] {
  const labels = listLabels(pool);
  const infos = pool.groups.map((): GroupInfo => ({
    label: null,
    labelIndex: null,
    isTarget: false,
  }));
  const visitNode = (node: Expression, info: GroupInfo) => {
    if (node.kind === 'group') {
      infos[node.groupIndex] = info;
    } else if (node.kind === 'label') {
      const labelIndex = labels.findIndex((label) => isSameLabel(label, node.label));
      visitNode(node.operand, { ...info, label: labels[labelIndex], labelIndex });
    } else {
      for (const child of listChildren(node)) visitNode(child, info);
    }
  };
  const { expression, target } = pool;
  if (expression) visitNode(expression, { label: null, labelIndex: null, isTarget: false });
  if (target) visitNode(target.expression, { label: null, labelIndex: null, isTarget: true });
  return infos;
}

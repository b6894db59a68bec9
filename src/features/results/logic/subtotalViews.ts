import { listGroupInfo, type RollResult } from '@/core';

/** The width of the coloured dot before a subtotal, with its gap. */
export const SUBTOTAL_DOT_WIDTH = 15;

export interface SubtotalView {
  /** `17 slashing`. */
  text: string;
  labelIndex: number;
}

/** Lists the named subtotals, without those of labels that only the target's dice carry. */
export function listSubtotalViews({ pool, subtotals }: RollResult): SubtotalView[] {
  if (subtotals.length === 0) return [];
  const groupInfos = listGroupInfo(pool);
  return subtotals
    .map(({ label, total }, labelIndex) => ({ text: `${total} ${label}`, labelIndex }))
    .filter(({ labelIndex }) => {
      const labelledGroups = groupInfos.filter((info) => info.labelIndex === labelIndex);
      return labelledGroups.length === 0 || labelledGroups.some((info) => !info.isTarget);
    });
}

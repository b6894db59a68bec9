import type { IconName } from '@/components';
import { useActions, useNextStep, type StageRoll } from '@/data';
import { findPendingMention, type EntryOrder } from '@/features/results';

export interface ResultAction {
  /** Changes whenever a tap would have another effect. */
  id: string;
  label: string;
  icon: IconName;
  variant: 'primary' | 'accent' | 'neutral';
  /** Why `run` must not be called. */
  unavailableReason?: string | null;
  testID?: string;
  run: () => void;
}

/** Chooses the one action beside a result: the next step, else dice that it names, else sorting. */
export function useResultAction(
  roll: StageRoll | null,
  order: EntryOrder,
  onChangeOrder: (order: EntryOrder) => void,
): ResultAction | null {
  const { rollNextStep, rollDetachedPool } = useActions();
  const nextStep = useNextStep();
  if (!roll) return null;

  if (nextStep) {
    const { name, count, unavailableReason } = nextStep;
    return {
      id: `step:${roll.id}`,
      label: count === null ? name : `${name} ${count}`,
      icon: 'chevron-forward',
      variant: 'primary',
      unavailableReason,
      testID: 'next-step-button',
      run: rollNextStep,
    };
  }
  const mention = findPendingMention(roll);
  if (mention) {
    return {
      id: `mention:${roll.id}`,
      label: `Roll ${mention.text}`,
      icon: 'chevron-forward',
      variant: 'primary',
      testID: 'next-step-button',
      run: () => rollDetachedPool(mention.pool),
    };
  }
  if (roll.entries.length === 1) return null;
  const isSorted = order !== 'rolled';
  return {
    id: 'sort',
    label: isSorted ? 'Unsort' : 'Sort',
    icon: 'swap-vertical',
    variant: isSorted ? 'accent' : 'neutral',
    run: () => onChangeOrder(isSorted ? 'rolled' : 'descending'),
  };
}

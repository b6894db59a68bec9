import type { DieKind } from '@/core';

/** Everything that a renderer needs to draw one die. */
export interface DieView extends DieKind {
  /** Unique in its list. An unrolled die keeps its key while other dice are added or removed. */
  key: string;
  /** Consecutive dice with the same index rest together: one group, or one repetition. */
  clusterIndex: number;
  /**
   * The number on top; null for an unrolled die. It is -1, 0 or 1 on a Fudge die and can exceed
   * `sides` on a compounded die.
   */
  value: number | null;
  /** `dimmed`: counted, but not a success. `struck`: dropped or rerolled. */
  appearance: 'normal' | 'success' | 'failure' | 'dimmed' | 'struck';
  /** `extra`: added or raised by an explosion. `held`: carried over in a partial reroll. */
  marker?: 'extra' | 'held';
  /** Set on a natural 20 or 1, and on the dice that decide a critical or a fumble. */
  accent?: 'critical' | 'fumble';
  isSubtracted?: boolean;
  /** The index of the die's label in its formula. It selects the body colour. */
  labelIndex?: number;
  /** The die is rolled for the target. Such dice follow the others of their repetition. */
  isTarget?: boolean;
}

/** The part of a `DieView` that decides its look. */
export type DieFace = Omit<DieView, 'key' | 'clusterIndex' | 'appearance'> &
  Partial<Pick<DieView, 'appearance'>>;

import type { SharedValue } from 'react-native-reanimated';

import type { IconName } from '@/components';
import type { DieView } from '@/features/dice';
import type { ColorRole } from '@/theme';

import type { Point, Size } from './logic/grid';
import type { Scene } from './logic/scene';

/** Shown with one repetition's dice once they are at rest. */
export interface ClusterCaption {
  /** The repetition's number, from 1. */
  number: number;
  total: number;
  /** The mark of the repetition's grade. Its colour also applies to `total`. */
  mark?: { icon: IconName; color: ColorRole };
}

export interface DiceTrayProps {
  /** In display order. The tray draws the first 200 and "+N" for the rest. */
  dice: readonly DieView[];
  /** For a repeated roll: one caption per repetition, indexed by `DieView.clusterIndex`. */
  captions?: readonly ClusterCaption[];
  /** Changes with every roll; null while `dice` are unrolled. */
  rollId: string | null;
  /** True from the tap until `onAnimationEnd`. When it turns false earlier, the dice jump to rest. */
  isRolling: boolean;
  /** Shows the eight standard dice: large while `dice` is empty, else small along the edge. */
  showsQuickDice: boolean;
  /** The "3D dice" setting. */
  prefers3d: boolean;
  /** The "Animation" setting. When false, every change shows at rest at once. */
  isAnimationEnabled: boolean;
  /** False while another screen covers the tray. */
  isVisible: boolean;
  /** The accessible name of the tap target over `dice`. */
  rollLabel: string;
  /** A tap or a flick on `dice`. */
  onRoll: () => void;
  onQuickRoll: (sides: number) => void;
  /** Called once when the animation of `rollId` reaches its end. */
  onAnimationEnd: (rollId: string) => void;
}

export interface RendererProps {
  scene: Scene;
  /** The drawing layer, which covers the stage. */
  size: Size;
  /** The position in the layer of the scene's top left corner. */
  origin: Point;
  /** The scene's progress is `clock - scene.motion.startTime`. */
  clock: SharedValue<number>;
  isMoving: boolean;
}

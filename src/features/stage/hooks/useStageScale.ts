import { MAX_STAGE_FONT_SCALE, useLayoutMode } from '@/theme';

/** Returns the size class of the stage, and the scale at which the system draws its text. */
export function useStageScale(): { isCompact: boolean; fontScale: number } {
  const { isCompact, fontScale } = useLayoutMode();
  return { isCompact, fontScale: Math.min(fontScale, MAX_STAGE_FONT_SCALE) };
}

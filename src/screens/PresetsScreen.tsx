import { ScreenFrame } from '@/components';
import { PresetManager } from '@/features/presets';

import type { StackedScreenProps } from './routes';

export function PresetsScreen({ onClose }: StackedScreenProps) {
  return (
    <ScreenFrame title="Saved rolls" onBack={onClose}>
      <PresetManager />
    </ScreenFrame>
  );
}

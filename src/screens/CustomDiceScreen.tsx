import { ScreenFrame } from '@/components';
import { CustomDiceManager } from '@/features/customDice';

import type { StackedScreenProps } from './routes';

export function CustomDiceScreen({ onClose }: StackedScreenProps) {
  return (
    <ScreenFrame title="Custom dice" onBack={onClose}>
      <CustomDiceManager />
    </ScreenFrame>
  );
}

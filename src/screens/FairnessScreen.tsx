import { ScreenFrame } from '@/components';
import { FairnessReport } from '@/features/fairness';

import type { StackedScreenProps } from './routes';

export function FairnessScreen({ onClose }: StackedScreenProps) {
  return (
    <ScreenFrame title="Fairness" onBack={onClose}>
      <FairnessReport />
    </ScreenFrame>
  );
}

import { ScreenFrame } from '@/components';
import { FairnessReport } from '@/features/fairness';

import { useAppNavigation } from './routes';

export function FairnessScreen() {
  const navigation = useAppNavigation();
  return (
    <ScreenFrame title="Fairness" onBack={() => navigation.goBack()}>
      <FairnessReport />
    </ScreenFrame>
  );
}

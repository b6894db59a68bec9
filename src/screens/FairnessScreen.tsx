import { useNavigation } from '@react-navigation/native';

import { ScreenFrame } from '@/components';
import { FairnessReport } from '@/features/fairness';

export function FairnessScreen() {
  const navigation = useNavigation();
  return (
    <ScreenFrame title="Fairness" onBack={() => navigation.goBack()}>
      <FairnessReport />
    </ScreenFrame>
  );
}

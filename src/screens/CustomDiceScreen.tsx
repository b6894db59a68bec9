import { ScreenFrame } from '@/components';
import { CustomDiceManager } from '@/features/customDice';

import { useAppNavigation } from './routes';

export function CustomDiceScreen() {
  const navigation = useAppNavigation();
  return (
    <ScreenFrame title="Custom dice" onBack={() => navigation.goBack()}>
      <CustomDiceManager />
    </ScreenFrame>
  );
}

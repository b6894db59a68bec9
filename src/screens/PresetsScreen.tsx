import { useNavigation } from '@react-navigation/native';

import { ScreenFrame } from '@/components';
import { PresetManager } from '@/features/presets';

export function PresetsScreen() {
  const navigation = useNavigation();
  return (
    <ScreenFrame title="Saved rolls" onBack={() => navigation.goBack()}>
      <PresetManager />
    </ScreenFrame>
  );
}

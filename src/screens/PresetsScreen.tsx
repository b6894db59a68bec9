import { ScreenFrame } from '@/components';
import { PresetManager } from '@/features/presets';

import { useAppNavigation } from './routes';

export function PresetsScreen() {
  const navigation = useAppNavigation();
  return (
    <ScreenFrame title="Saved rolls" onBack={() => navigation.goBack()}>
      <PresetManager />
    </ScreenFrame>
  );
}

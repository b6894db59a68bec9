import { ScreenFrame } from '@/components';
import type { Pool } from '@/core';
import { useActions } from '@/data';
import { HowToGuide } from '@/features/howTo';

import { useAppNavigation, type StackedScreenProps } from './routes';

export function HowToScreen({ onClose }: StackedScreenProps) {
  const navigation = useAppNavigation();
  const { loadPool, setPanelView } = useActions();
  const loadExample = (pool: Pool) => {
    loadPool(pool);
    setPanelView('dice');
    navigation.navigate('Tabs', { screen: 'Roll' }, { pop: true });
  };
  return (
    <ScreenFrame title="How to" onBack={onClose}>
      <HowToGuide onSelectExample={loadExample} />
    </ScreenFrame>
  );
}

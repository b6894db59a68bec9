import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText, Icon, Touchable, useSurfaceStyle } from '@/components';
import type { RollRequest } from '@/core';
import { useTargetChoice } from '@/data';
import { createLazyComponent } from '@/lazy';
import { MAX_STAGE_FONT_SCALE, RADII } from '@/theme';

import { formatTarget } from '../logic/formatTarget';

const TargetSheet = createLazyComponent('TargetSheet');

/** Shows the target of the dice on the stage, and opens the sheet that sets it. */
export function TargetButton({ request }: { request: RollRequest | null }) {
  const { target, isOpposed } = useTargetChoice(request);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSet = target !== null || isOpposed;
  const surfaceStyle = useSurfaceStyle(isSet ? 'surfaceSelected' : 'surfaceRaised');
  const color = isSet ? 'accent' : 'textSecondary';
  const targetText = `vs ${target ? formatTarget(target) : 'roll'}`;
  const openSheet = () => {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  };
  return (
    <>
      <Touchable
        testID="target-button"
        aria-label={isSet ? `Target: ${targetText}` : 'Target'}
        onPress={openSheet}
        style={[styles.button, surfaceStyle]}
      >
        <Icon name="flag-outline" size={16} color={color} />
        <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}>
          {isSet ? targetText : 'Target'}
        </AppText>
      </Touchable>
      {isSheetOpen && <TargetSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADII.pill,
  },
});

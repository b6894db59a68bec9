import { StyleSheet } from 'react-native';

import { AppText, Icon, Touchable, useSurfaceStyle } from '@/components';
import { useActions, usePoolPreset } from '@/data';
import { RADII, useLayoutMode } from '@/theme';

const MAX_NAME_WIDTH = 88;

/** Names the preset that the pool was loaded from. A press detaches it and keeps the dice. */
export function PresetTag() {
  const { removePoolPreset } = useActions();
  const { fontScale } = useLayoutMode();
  const surfaceStyle = useSurfaceStyle('surfaceRaised');
  const presetRoll = usePoolPreset();
  if (!presetRoll) return null;
  const { preset, definition, stepIndex } = presetRoll;
  const name = stepIndex === undefined ? preset.name : `${preset.name} › ${definition.name}`;
  return (
    <Touchable
      aria-label={`Remove the name ${name}`}
      accessibilityHint="Keeps the dice"
      onPress={removePoolPreset}
      style={[styles.tag, surfaceStyle]}
    >
      <AppText
        variant="captionStrong"
        color="accent"
        numberOfLines={2}
        style={{ maxWidth: MAX_NAME_WIDTH * fontScale }}
      >
        {name}
      </AppText>
      <Icon name="close" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 12,
    paddingRight: 8,
    borderRadius: RADII.small,
  },
});

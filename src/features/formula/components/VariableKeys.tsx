import { StyleSheet } from 'react-native';

import { AppText, Touchable, useSurfaceStyle } from '@/components';
import type { Variable } from '@/core';
import { RADII } from '@/theme';

import { insertKey } from '../logic/textEdits';
import type { TextState } from '../logic/textState';
import { MAX_KEY_FONT_SCALE } from './fontScale';

interface VariableKeysProps {
  variables: readonly Variable[];
  onEdit: (edit: (current: TextState) => TextState) => void;
}

/** One key per variable, for the parent's row. */
export function VariableKeys({ variables, onEdit }: VariableKeysProps) {
  const surfaceStyle = useSurfaceStyle('surfaceRaised');
  return variables.map(({ name, value }) => (
    <Touchable
      key={name}
      aria-label={`Stat ${name} ${value}`}
      onPress={() =>
        onEdit((current) =>
          insertKey(current, { kind: 'variable', text: `@${name.toLowerCase()}` }),
        )
      }
      style={[styles.key, surfaceStyle]}
    >
      <AppText variant="button" color="accent" maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}>
        {name}{' '}
        <AppText color="textSecondary" maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}>
          {value}
        </AppText>
      </AppText>
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  key: { justifyContent: 'center', paddingHorizontal: 14, borderRadius: RADII.pill },
});

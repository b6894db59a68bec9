import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, RepeatButton, Touchable, useSurfaceStyle, type SurfaceKind } from '@/components';
import {
  FONT_FAMILIES,
  MIN_TOUCH_SIZE,
  useLayoutMode,
  useTheme,
  type ColorRole,
  type TextVariant,
} from '@/theme';

import { BACKSPACE_TOKEN, getKeypadKey, KEYPAD_LAYOUTS, type KeypadKey } from '../logic/keypadKeys';

const KEY_APPEARANCES: Record<
  KeypadKey['kind'],
  { surface: SurfaceKind; variant: TextVariant; color: ColorRole }
> = {
  digit: { surface: 'surfaceRaised', variant: 'heading', color: 'textPrimary' },
  sign: { surface: 'surfaceRaised', variant: 'heading', color: 'accent' },
  die: { surface: 'surfaceSelected', variant: 'button', color: 'accent' },
  rule: { surface: 'surface', variant: 'button', color: 'textPrimary' },
  mode: { surface: 'surface', variant: 'button', color: 'textPrimary' },
};

/** The gap between keys is drawn inside their touch targets, so 6 columns fit in 320 pt. */
const KEY_INSET = 2;
const KEY_RADIUS = 12;

function KeyCell({ surface, children }: { surface: SurfaceKind; children: ReactNode }) {
  return (
    <View style={styles.cell}>
      <View style={[styles.keyBackground, useSurfaceStyle(surface)]} />
      {children}
    </View>
  );
}

function TokenKey({ token, onInsert }: { token: string; onInsert: (key: KeypadKey) => void }) {
  const { hasLargeText } = useLayoutMode();
  const key = getKeypadKey(token);
  const { surface, variant, color } = KEY_APPEARANCES[key.kind];
  return (
    <KeyCell surface={surface}>
      <Touchable aria-label={key.accessibleName} onPress={() => onInsert(key)} style={styles.key}>
        {({ pressed }) => (
          <>
            {pressed && <PressHighlight />}
            <AppText
              variant={variant}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.25}
              adjustsFontSizeToFit
            >
              {token === '-' ? '−' : token}
            </AppText>
            {key.caption && !hasLargeText ? (
              <AppText variant="small" color="textSecondary" style={styles.caption}>
                {key.caption}
              </AppText>
            ) : null}
          </>
        )}
      </Touchable>
    </KeyCell>
  );
}

function PressHighlight() {
  const { colors } = useTheme();
  return <View style={[styles.keyBackground, { backgroundColor: colors.glow }]} />;
}

interface KeypadProps {
  layout: keyof typeof KEYPAD_LAYOUTS;
  onInsert: (key: KeypadKey) => void;
  onDelete: () => void;
}

export function Keypad({ layout, onInsert, onDelete }: KeypadProps) {
  const { isCompact } = useLayoutMode();
  // The rows reserve their height, and the keys mount after the task that opens the sheet.
  const areKeysMounted = useDeferredValue(true, false);
  return (
    <View role="group" aria-label="Dice keypad" style={styles.keypad}>
      {KEYPAD_LAYOUTS[layout].map((tokens) => (
        <View key={tokens[0]} style={[styles.row, !isCompact && styles.regularRow]}>
          {areKeysMounted &&
            tokens.map((token) =>
              token === BACKSPACE_TOKEN ? (
                <KeyCell key={token} surface="surfaceRaised">
                  <RepeatButton
                    icon="backspace-outline"
                    label="Backspace"
                    color="accent"
                    onStep={onDelete}
                    style={styles.key}
                  />
                </KeyCell>
              ) : (
                <TokenKey key={token} token={token} onInsert={onInsert} />
              ),
            )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { marginHorizontal: -KEY_INSET },
  row: { flexDirection: 'row', minHeight: MIN_TOUCH_SIZE },
  regularRow: { minHeight: 52 },
  cell: { flex: 1 },
  keyBackground: { position: 'absolute', inset: KEY_INSET, borderRadius: KEY_RADIUS },
  key: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: KEY_RADIUS },
  caption: { marginTop: -3, fontFamily: FONT_FAMILIES.medium, letterSpacing: -0.2 },
});

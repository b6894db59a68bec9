import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Icon,
  KEEP_FOCUS_PROPS,
  RepeatButton,
  Touchable,
  useSurfaceStyle,
  type SurfaceKind,
  type TouchableProps,
} from '@/components';
import {
  FONT_FAMILIES,
  MIN_TOUCH_SIZE,
  useLayoutMode,
  useTheme,
  type ColorRole,
  type TextVariant,
} from '@/theme';

import {
  BACKSPACE_KEY_ID,
  CONDITION_RULE_KEY_IDS,
  getKeypadKey,
  KEYPAD_LAYOUTS,
  PAGE_KEY_ID,
} from '../logic/keypadKeys';
import { deleteBackward, insertKey, type KeyToken } from '../logic/textEdits';
import type { TextState } from '../logic/textState';
import { MAX_KEY_FONT_SCALE } from './fontScale';

interface KeyAppearance {
  surface: SurfaceKind;
  variant: TextVariant;
  color: ColorRole;
}

const OPERATOR_APPEARANCE: KeyAppearance = {
  surface: 'surfaceRaised',
  variant: 'heading',
  color: 'accent',
};
const WORD_APPEARANCE: KeyAppearance = {
  surface: 'surfaceRaised',
  variant: 'captionStrong',
  color: 'textPrimary',
};

const KEY_APPEARANCES: Partial<Record<KeyToken['kind'], KeyAppearance>> = {
  number: { surface: 'surfaceRaised', variant: 'heading', color: 'textPrimary' },
  die: { surface: 'surfaceSelected', variant: 'button', color: 'accent' },
  mode: { surface: 'surface', variant: 'button', color: 'textPrimary' },
  sign: OPERATOR_APPEARANCE,
  factor: OPERATOR_APPEARANCE,
  open: OPERATOR_APPEARANCE,
  close: OPERATOR_APPEARANCE,
};

/** The gap between keys is drawn inside their touch targets, so 6 columns fit in 320 pt. */
const KEY_INSET = 2;
const KEY_RADIUS = 12;

interface KeyProps extends Omit<TouchableProps, 'children'> {
  surface: SurfaceKind;
  children: ReactNode;
}

function Key({ surface, style, children, ...props }: KeyProps) {
  const { colors } = useTheme();
  const surfaceStyle = useSurfaceStyle(surface);
  return (
    <Touchable {...props} style={[styles.key, style]}>
      {({ pressed }) => (
        <>
          <View
            style={[
              styles.keyBackground,
              surfaceStyle,
              pressed && { backgroundColor: colors.glow },
            ]}
          />
          {children}
        </>
      )}
    </Touchable>
  );
}

interface TokenKeyProps {
  keyId: string;
  showsCaption: boolean;
  onPress: (keyId: string) => void;
}

function TokenKey({ keyId, showsCaption, onPress }: TokenKeyProps) {
  const { token, label, caption, accessibleName } = getKeypadKey(keyId);
  const { surface, variant, color } = KEY_APPEARANCES[token.kind] ?? WORD_APPEARANCE;
  return (
    <Key surface={surface} aria-label={accessibleName} onPress={() => onPress(keyId)}>
      <AppText
        variant={variant}
        color={color}
        numberOfLines={!showsCaption && label.includes(' ') ? 2 : 1}
        style={label.includes(' ') && !showsCaption && styles.wrappedLabel}
        maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
      {caption && showsCaption ? (
        <AppText variant="small" color="textSecondary" style={styles.caption}>
          {caption}
        </AppText>
      ) : null}
    </Key>
  );
}

interface KeypadProps {
  layout: keyof typeof KEYPAD_LAYOUTS;
  onEdit: (edit: (current: TextState) => TextState) => void;
}

/** Numbers, dice and operators are on the first page, and rules on the second. */
export function Keypad({ layout, onEdit }: KeypadProps) {
  const { isCompact, hasLargeText } = useLayoutMode();
  const backspaceStyle = useSurfaceStyle('surfaceRaised');
  const [showsRules, setShowsRules] = useState(false);

  const handleKeyPress = (keyId: string) => {
    onEdit((current) => insertKey(current, getKeypadKey(keyId).token));
    if (!CONDITION_RULE_KEY_IDS.includes(keyId)) setShowsRules(false);
  };

  const renderKey = (keyId: string) => {
    if (keyId === BACKSPACE_KEY_ID) {
      return (
        <View key={keyId} style={styles.cell}>
          <View style={[styles.keyBackground, backspaceStyle]} />
          <RepeatButton
            icon="backspace-outline"
            label="Backspace"
            color="accent"
            onStep={() => onEdit(deleteBackward)}
            style={styles.key}
          />
        </View>
      );
    }
    if (keyId === PAGE_KEY_ID) {
      return (
        <Key
          key={keyId}
          surface="surface"
          {...KEEP_FOCUS_PROPS}
          aria-label={showsRules ? 'Numbers' : 'Rules'}
          onPress={() => setShowsRules(!showsRules)}
          style={[styles.pageKey, layout === 'portrait' && !showsRules && styles.wideKey]}
        >
          {showsRules && <Icon name="chevron-back" size={14} color="accent" />}
          <AppText variant="button" color="accent" maxFontSizeMultiplier={1}>
            {showsRules ? 'Numbers' : 'Rules'}
          </AppText>
          {!showsRules && layout === 'portrait' && (
            <Icon name="chevron-forward" size={14} color="accent" />
          )}
        </Key>
      );
    }
    return (
      <TokenKey key={keyId} keyId={keyId} showsCaption={!hasLargeText} onPress={handleKeyPress} />
    );
  };

  return (
    <View role="group" aria-label="Dice keypad" style={styles.keypad}>
      {KEYPAD_LAYOUTS[layout][showsRules ? 'rules' : 'terms'].map((keyIds, rowIndex) => (
        <View key={rowIndex} style={[styles.row, !isCompact && styles.regularRow]}>
          {keyIds.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { marginHorizontal: -KEY_INSET },
  row: { flexDirection: 'row', minHeight: MIN_TOUCH_SIZE },
  regularRow: { minHeight: 52 },
  keyBackground: { position: 'absolute', inset: KEY_INSET, borderRadius: KEY_RADIUS },
  cell: { flex: 1 },
  wideKey: { flex: 2 },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: KEY_RADIUS },
  wrappedLabel: { textAlign: 'center', paddingHorizontal: 6 },
  pageKey: { flexDirection: 'row' },
  caption: { marginTop: -2, fontFamily: FONT_FAMILIES.medium, letterSpacing: -0.2 },
});

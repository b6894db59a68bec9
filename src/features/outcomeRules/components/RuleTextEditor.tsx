import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, type TextInput } from 'react-native';

import { AppText, ScrollCueFrame, TextField, Touchable, useSurfaceStyle } from '@/components';
import { RADII } from '@/theme';

import {
  insertRuleKey,
  LINE_KEYS,
  METRIC_KEYS,
  type RuleKey,
  type TextSelection,
} from '../logic/ruleKeys';

function KeyRow({
  keys,
  onPressKey,
}: {
  keys: readonly RuleKey[];
  onPressKey: (key: RuleKey) => void;
}) {
  const surfaceStyle = useSurfaceStyle('surfaceRaised');
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <ScrollCueFrame onScrollRequest={(x) => scrollViewRef.current?.scrollTo({ x })}>
      {(scrollProps) => (
        <ScrollView
          ref={scrollViewRef}
          horizontal
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.keys}
          {...scrollProps}
        >
          {keys.map((key) => (
            <Touchable
              key={key.text}
              aria-label={`${key.text}, ${key.caption}`}
              onPress={() => onPressKey(key)}
              style={[styles.key, surfaceStyle]}
            >
              <AppText variant="captionStrong">{key.text}</AppText>
              <AppText variant="small" color="textSecondary">
                {key.caption}
              </AppText>
            </Touchable>
          ))}
        </ScrollView>
      )}
    </ScrollCueFrame>
  );
}

interface RuleTextEditorProps {
  text: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export function RuleTextEditor({ text, error, onChangeText }: RuleTextEditorProps) {
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<TextSelection>(null);
  // The selection is controlled only from a key press until the field reports the next change.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();
  const [isFocused, setIsFocused] = useState(false);

  const handleKeyPress = (key: RuleKey) => {
    const edit = insertRuleKey(
      text,
      selectionRef.current ?? { start: text.length, end: text.length },
      key,
    );
    selectionRef.current = { start: edit.caretIndex, end: edit.caretIndex };
    setRequestedSelection(selectionRef.current);
    onChangeText(edit.text);
    inputRef.current?.focus();
  };

  return (
    <>
      <TextField
        ref={inputRef}
        multiline
        label="Rules"
        autoCapitalize="none"
        autoCorrect={false}
        placeholder={'For example:\nsuccess when total >= 10: Hit\nfailure: Miss'}
        // Valid text passes through invalid states while it is typed, so an error is then a hint.
        error={isFocused ? undefined : error}
        hint={error ?? 'One rule per line. The first line that matches gives the result.'}
        value={text}
        selection={requestedSelection}
        onChangeText={(nextText) => {
          setRequestedSelection(undefined);
          onChangeText(nextText);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setRequestedSelection(undefined);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      <KeyRow keys={LINE_KEYS} onPressKey={handleKeyPress} />
      <KeyRow keys={METRIC_KEYS} onPressKey={handleKeyPress} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { height: 156, paddingTop: 12, textAlignVertical: 'top' },
  keys: { gap: 4 },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADII.small,
  },
});

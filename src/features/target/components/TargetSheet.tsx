import { Platform, StyleSheet, View } from 'react-native';

import { AppText, Button, DeferredMount, ErrorText, Sheet, ThemedTextInput } from '@/components';
import type { TargetComparison } from '@/core';
import { PASS_OR_FAIL_RULE_SET } from '@/core/outcomes/ruleSets';
import { useActions, useCanResetTarget } from '@/data';
import { RADII, TEXT_STYLES, useLayoutMode, useTheme } from '@/theme';

import { useTargetDraft } from '../hooks/useTargetDraft';
import { formatTarget } from '../logic/formatTarget';
import type { RuleOption } from '../logic/ruleOptions';
import { Chip } from './Chip';
import { NumberPad } from './NumberPad';
import { NO_TARGET_HINT, TargetChance } from './TargetChance';

const COMPARISON_OPTIONS: readonly { comparison: TargetComparison; label: string }[] = [
  { comparison: '>=', label: 'At least' },
  { comparison: '<=', label: 'At most' },
];

interface RuleChoiceProps {
  listOptions: () => RuleOption[];
  rulesText: string;
  onChange: (rulesText: string) => void;
}

function RuleChoice({ listOptions, rulesText, onChange }: RuleChoiceProps) {
  const ruleOptions = listOptions();
  return (
    <View style={styles.section}>
      <AppText aria-hidden variant="label" color="textSecondary">
        Read the result as
      </AppText>
      <View role="radiogroup" aria-label="Read the result as" style={styles.row}>
        {ruleOptions.map(({ name, text }) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            isSelected={text === rulesText}
            onPress={() => onChange(text)}
          />
        ))}
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.description}>
        {ruleOptions.find(({ text }) => text === rulesText)?.description}
      </AppText>
    </View>
  );
}

function DraftStatus({ draft }: { draft: ReturnType<typeof useTargetDraft> }) {
  if (draft.error) return <ErrorText>{draft.error}</ErrorText>;
  const preview = draft.buildPreview();
  return preview ? (
    <TargetChance request={preview} isPassOrFail={draft.rulesText === PASS_OR_FAIL_RULE_SET.text} />
  ) : (
    <AppText variant="captionStrong">
      {draft.value === null ? NO_TARGET_HINT : 'Your next roll takes this target.'}
    </AppText>
  );
}

/** Closing the sheet in any way applies a valid draft, so a typed number is never lost. */
export function TargetSheet({ onClose }: { onClose: () => void }) {
  const { colors } = useTheme();
  const { isSplit } = useLayoutMode();
  const { resetTarget } = useActions();
  const canResetTarget = useCanResetTarget();
  const draft = useTargetDraft();
  const { error, recentTargets, rulesText } = draft;
  const closeAfter = (action: () => void) => () => {
    action();
    onClose();
  };
  const submitDraft = error ? undefined : closeAfter(draft.applyDraft);

  const recentRow = recentTargets.length > 0 && (
    <View style={styles.row}>
      <AppText aria-hidden variant="captionStrong" color="textSecondary" style={styles.recentLabel}>
        Recent
      </AppText>
      {recentTargets.map((target) => (
        <Chip
          key={formatTarget(target)}
          label={formatTarget(target)}
          aria-label={`Recent target ${formatTarget(target)}`}
          isSelected={target.value === draft.value && target.comparison === draft.comparison}
          onPress={closeAfter(() => draft.applyTarget(target))}
          style={styles.stretchedChip}
        />
      ))}
    </View>
  );

  const footer = (
    <>
      <View style={isSplit ? styles.column : styles.chance}>
        <DraftStatus draft={draft} />
      </View>
      <Button
        label="Done"
        variant="primary"
        disabled={!submitDraft}
        onPress={submitDraft}
        style={styles.done}
      />
    </>
  );

  return (
    <Sheet hasAutoFocus title="Target" onClose={closeAfter(draft.applyDraft)} footer={footer}>
      <View style={[styles.section, isSplit && styles.columns]}>
        <View style={[styles.section, isSplit && styles.column]}>
          <View style={styles.valueRow}>
            <ThemedTextInput
              aria-label="Target number"
              aria-invalid={error !== null}
              // The number pad replaces the on-screen keyboard. A hardware keyboard still types.
              inputMode="none"
              autoFocus={Platform.OS === 'web'}
              selectTextOnFocus
              placeholder={draft.keepsOpposedRoll ? 'Rolled' : 'None'}
              maxFontSizeMultiplier={1}
              value={draft.text}
              onChangeText={draft.setText}
              onSubmitEditing={() => submitDraft?.()}
              style={[
                styles.value,
                { backgroundColor: colors.background, borderColor: colors.border },
              ]}
            />
            <DeferredMount>
              <Chip label="No target" onPress={closeAfter(draft.removeTarget)} />
            </DeferredMount>
          </View>
          <DeferredMount>
            {canResetTarget && (
              <Chip label="Use the saved target" onPress={closeAfter(resetTarget)} />
            )}
            <View role="radiogroup" aria-label="The total must be" style={styles.row}>
              {COMPARISON_OPTIONS.map(({ comparison, label }) => (
                <Chip
                  key={comparison}
                  role="radio"
                  label={label}
                  isSelected={comparison === draft.comparison}
                  disabled={draft.keepsOpposedRoll}
                  onPress={() => draft.setComparison(comparison)}
                  style={styles.stretchedChip}
                />
              ))}
            </View>
            {!isSplit && recentRow}
          </DeferredMount>
        </View>
        <View style={isSplit && styles.padColumn}>
          <DeferredMount>
            <NumberPad onPressKey={draft.pressKey} />
          </DeferredMount>
        </View>
      </View>
      <DeferredMount>
        {isSplit && recentRow}
        <RuleChoice
          listOptions={draft.listRuleOptions}
          rulesText={rulesText}
          onChange={draft.setRulesText}
        />
      </DeferredMount>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  columns: { flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'center' },
  padColumn: { flex: 1, justifyContent: 'center', minWidth: 284 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  value: {
    flex: 1,
    minWidth: 140,
    minHeight: 52,
    padding: 0,
    borderWidth: 1,
    borderRadius: RADII.small,
    fontFamily: TEXT_STYLES.totalCompact.fontFamily,
    fontSize: TEXT_STYLES.totalCompact.fontSize,
    textAlign: 'center',
  },
  stretchedChip: { flexGrow: 1, paddingHorizontal: 4 },
  recentLabel: { minWidth: 45 },
  // Two lines, so that choosing a rule set moves no control.
  description: { minHeight: 2 * TEXT_STYLES.caption.lineHeight },
  chance: { width: '100%' },
  done: { flexGrow: 1, minHeight: 48 },
});

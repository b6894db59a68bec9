import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText, Button, Icon, ListRow, LiveText, useSurfaceStyle } from '@/components';
import { parseNotation, parseOutcomeRules } from '@/core';
import { RADII } from '@/theme';

import { findFormulaFix } from '../logic/findFormulaFix';
import { RulePreview, RuleReadings } from './RulePreview';
import { findRuleChoice, RuleSetSheet } from './RuleSetSheet';
import { RuleTextEditor } from './RuleTextEditor';

interface OutcomeRulesFieldProps {
  /** Empty for no rules. The field then mounts with its picker open. */
  text: string;
  onChangeText: (text: string) => void;
  /** The text of the formula field, which may be invalid. */
  formula: string;
  onChangeFormula: (formula: string) => void;
  variables?: Readonly<Record<string, number>>;
}

/** Picks a built-in rule set or edits rule text, with what the formula lacks and the odds. */
export function OutcomeRulesField({
  text,
  onChangeText,
  formula,
  onChangeFormula,
  variables,
}: OutcomeRulesFieldProps) {
  const surfaceStyle = useSurfaceStyle('surfaceRaised');
  const choice = findRuleChoice(text);
  const [isPickerOpen, setIsPickerOpen] = useState(text === '');
  const [isCustomizing, setIsCustomizing] = useState(!choice);
  const showsText = isCustomizing || !choice;
  const parsed = parseOutcomeRules(text, { variables });
  const rules = parsed.ok ? parsed.rules : [];
  const notation = parseNotation(formula, { variables });
  const fix = findFormulaFix(formula, rules, choice?.exampleFormula, variables);
  const fixedFormula = fix?.formula;

  return (
    <View style={styles.field}>
      <AppText role="heading" aria-level={2} variant="label" color="textSecondary">
        Read the result as
      </AppText>
      <ListRow
        label={choice?.name ?? 'Your own rules'}
        caption={choice?.description}
        accessory={<Icon name="chevron-down" color="textSecondary" />}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
        style={[surfaceStyle, styles.picker]}
      />
      {showsText && (
        <RuleTextEditor
          text={text}
          error={parsed.ok ? undefined : parsed.error.message}
          onChangeText={onChangeText}
        />
      )}
      {fix && <LiveText variant="caption">{fix.message}</LiveText>}
      {fixedFormula ? (
        <Button
          key={fixedFormula}
          variant="accent"
          label={`Use ${fixedFormula}`}
          onPress={() => onChangeFormula(fixedFormula)}
        />
      ) : null}
      {notation.ok && !fix && rules.length > 0 ? (
        <RulePreview pool={notation.pool} rules={rules} showsLines={showsText} />
      ) : (
        showsText && <RuleReadings rules={rules} />
      )}
      {!showsText && (
        <Button
          icon="create-outline"
          label="Customize"
          onPress={() => setIsCustomizing(true)}
          style={styles.customize}
        />
      )}
      {isPickerOpen && (
        <RuleSetSheet
          text={text}
          onSelectText={(nextText) => {
            setIsCustomizing(false);
            onChangeText(nextText);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  picker: { paddingHorizontal: 16, borderRadius: RADII.small },
  customize: { alignSelf: 'flex-start' },
});

import { useState } from 'react';
import { View } from 'react-native';

import { ConfirmDialog, Icon, ListRow, Sheet } from '@/components';
import {
  BUILT_IN_RULE_SETS,
  findRuleSetByText,
  type OutcomeRuleSet,
} from '@/core/outcomes/ruleSets';

type RuleChoice = Pick<OutcomeRuleSet, 'name' | 'description' | 'text'> & {
  exampleFormula?: string;
};

const NO_RULES_CHOICE: RuleChoice = {
  name: 'The total',
  description: 'Just the number, or pass or fail against a target.',
  text: '',
};

/** Returns undefined for rules that the user wrote. */
export function findRuleChoice(text: string): RuleChoice | undefined {
  return text.trim() === '' ? NO_RULES_CHOICE : findRuleSetByText(text);
}

interface RuleSetSheetProps {
  text: string;
  onSelectText: (text: string) => void;
  onClose: () => void;
}

export function RuleSetSheet({ text, onSelectText, onClose }: RuleSetSheetProps) {
  const [pendingChoice, setPendingChoice] = useState<RuleChoice | null>(null);
  const currentChoice = findRuleChoice(text);
  const selectChoice = (choice: RuleChoice) => {
    onSelectText(choice.text);
    onClose();
  };
  return (
    <>
      <Sheet title="Read the result as" onClose={onClose}>
        <View>
          {[NO_RULES_CHOICE, ...BUILT_IN_RULE_SETS].map((choice) => (
            <ListRow
              key={choice.name}
              label={choice.name}
              caption={choice.description}
              {...(choice === currentChoice && {
                'aria-label': `${choice.name}, ${choice.description} In use.`,
                color: 'accent',
                accessory: <Icon name="checkmark" color="accent" />,
              })}
              onPress={() => (currentChoice ? selectChoice(choice) : setPendingChoice(choice))}
            />
          ))}
        </View>
      </Sheet>
      {pendingChoice && (
        <ConfirmDialog
          title="Replace your rules?"
          message={`“${pendingChoice.name}” replaces the rules that you wrote.`}
          confirmLabel="Replace"
          onConfirm={() => selectChoice(pendingChoice)}
          onClose={() => setPendingChoice(null)}
        />
      )}
    </>
  );
}

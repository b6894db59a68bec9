import type { GroupRules, PoolGroup } from '@/core';

export interface RuleEditorProps {
  group: PoolGroup;
  /** Takes alternative patches of the rules, in order of preference. The first valid one applies. */
  onChange: (...patches: GroupRules[]) => void;
}
